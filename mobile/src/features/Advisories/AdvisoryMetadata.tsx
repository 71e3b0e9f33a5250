import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { ValidityState } from '@chakara/domain/advisories/validity'
import type { Position } from '@chakara/domain/geo/position'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { DetailRow } from '@components/Layout/DetailRow'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useRouter } from 'expo-router'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BoatCourseRow } from './BoatCourseRow'

type AdvisoryMetadataProps = { advisory: Advisory; origin: Position; state: ValidityState }

export function AdvisoryMetadata({ advisory, origin, state }: AdvisoryMetadataProps): ReactNode {
  const { id, type, region, geometry, validFrom, validTo, sourceAgency } = advisory
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatTimeRange } = useTimeFormat()
  const router = useRouter()

  return (
    <View style={styles.rows}>
      {geometry && state !== 'expired' && <BoatCourseRow geometry={geometry} origin={origin} />}
      <DetailRow label={t('common.region')} value={t(`regions.${region}`)} />
      <DetailRow label={t('advisories.detail.valid')} value={formatTimeRange(validFrom, validTo)} />
      <DetailRow label={t('advisories.detail.source')} value={sourceAgency} />
      {type === 'pfz' && state === 'active' && (
        <View style={styles.link}>
          <ListRow
            variant="bare"
            leading={<Icon icon={CloudSun} color="primary" />}
            onPress={() => router.navigate({ pathname: '/weather', params: { advisoryId: id } })}
          >
            <AppText color="primary" isBold>
              {t('advisories.detail.weather')}
            </AppText>
          </ListRow>
        </View>
      )}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  link: { borderColor: colors.border, borderTopWidth: 1 },
  rows: { paddingHorizontal: SPACING.lg }
}))
