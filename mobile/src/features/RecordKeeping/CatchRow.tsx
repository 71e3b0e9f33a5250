import type { Catch } from '@chakara/domain/records/catch'
import { formatIstTime } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useRecord } from '@hooks/useRecords'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useRouter } from 'expo-router'
import FishSymbol from 'lucide-react-native/icons/fish-symbol'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SyncStatusLabel } from './SyncStatusLabel'
import { useSpeciesFormat } from './useSpeciesFormat'

type CatchRowProps = {
  catchRecord: Catch
  /** For the list of one trip: shows the date, and omits the trip's name. */
  isInTrip?: boolean
}

/** Opens the Catch editor. */
export function CatchRow({ catchRecord, isInTrip }: CatchRowProps): ReactNode {
  const { id, tripId, species, weightKg, count, caughtAt } = catchRecord
  const { t } = useTranslation()
  const router = useRouter()
  const formatSpecies = useSpeciesFormat()
  const { formatWeight } = useMeasurementFormat()
  const { formatDateTime } = useTimeFormat()
  const trip = useRecord('trips', isInTrip ? null : tripId)
  const details = [
    isInTrip ? formatDateTime(caughtAt) : formatIstTime(caughtAt),
    count && t('records.fishCount', { count }),
    trip?.name
  ]

  return (
    <ListRow
      onPress={() => router.navigate(`/catch/${id}`)}
      hasChevron={false}
      leading={<IconTile icon={FishSymbol} tone="primary" />}
    >
      <View style={styles.line}>
        <AppText isBold style={styles.text}>
          {formatSpecies(species)}
        </AppText>
        <Figure measurement={formatWeight(weightKg)} size="heading" style={styles.weight} />
      </View>
      <View style={styles.line}>
        <AppText variant="small" color="textMuted" style={styles.text}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <SyncStatusLabel collection="catches" id={id} />
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  text: { maxWidth: '100%' },
  weight: { marginLeft: 'auto' }
})
