import type { Vessel } from '@chakara/domain/records/vessel'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { SyncStatusLabel } from '@features/RecordKeeping/SyncStatusLabel'
import { useRouter } from 'expo-router'
import Ship from 'lucide-react-native/icons/ship'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

export function VesselRow({ vessel }: { vessel: Vessel }): ReactNode {
  const { id, name, registrationNo, gearType, lengthM, engineHp, crewCount } = vessel
  const { t } = useTranslation()
  const router = useRouter()

  return (
    <ListRow onPress={() => router.navigate(`/vessel/${id}`)} leading={<IconTile icon={Ship} tone="primary" />}>
      <AppText isBold>{name}</AppText>
      {registrationNo !== null && (
        <AppText variant="small" color="textMuted">
          {registrationNo}
        </AppText>
      )}
      <View style={styles.badges}>
        <Badge tone="primary" label={t(`records.gearType.${gearType}`)} />
        {lengthM !== null && <Badge tone="neutral" label={`${lengthM} ${t('measurements.metres')}`} />}
        {engineHp !== null && <Badge tone="neutral" label={`${engineHp} ${t('records.horsepower')}`} />}
        {crewCount !== null && <Badge tone="neutral" label={t('records.crewCount', { count: crewCount })} />}
      </View>
      <SyncStatusLabel collection="vessels" id={id} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginVertical: SPACING.xs }
})
