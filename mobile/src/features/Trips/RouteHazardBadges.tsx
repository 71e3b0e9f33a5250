import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import type { RoutePlan } from '@chakara/domain/trips/routeForecast'
import { hasOfficialWarning } from '@chakara/domain/trips/tripAdvisories'
import { isStrongWind } from '@chakara/domain/weather/thresholds'
import { Badge } from '@components/Elements/Badge'
import { SPACING } from '@constants/layout'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { useStoredAdvisories } from '@features/Offline/useStoredAdvisories'
import { StrongWindBadge } from '@features/Weather/StrongWindBadge'
import { getWaveTone } from '@features/Weather/waveTone'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useStoredRouteForecast } from './useStoredRouteForecast'

/** The hazards of `plan` in the stored advisories and forecasts. Renders nothing when those show none. */
export function RouteHazardBadges({ plan }: { plan: RoutePlan }): ReactNode {
  const { t } = useTranslation()
  const { formatMetres } = useMeasurementFormat()
  const forecast = useStoredRouteForecast(plan)
  const advisories = useStoredAdvisories(findNearbyRegionIds(plan.waypoints))
  const hasWarning = hasOfficialWarning(plan, advisories, useCurrentTime())

  const waveHeightM = forecast?.waveHeightM?.value ?? null
  const waveTone = getWaveTone(waveHeightM)
  const hasStrongWind = isStrongWind(forecast?.windSpeedMps?.value ?? null)
  if (!hasWarning && !hasStrongWind && !waveTone && !forecast?.hasThunderstorm) return null

  return (
    <View style={styles.badges}>
      {hasWarning && <Badge icon={ADVISORY_ICONS.warning} tone="danger" label={t('common.advisoryType.warning')} />}
      {hasStrongWind && <StrongWindBadge />}
      {waveTone && (
        <Badge
          icon={WavesHorizontal}
          tone={waveTone}
          label={t('weather.value.waves', { height: formatMetres(waveHeightM, 1).text })}
        />
      )}
      {forecast?.hasThunderstorm && (
        <Badge icon={CloudLightning} tone="caution" label={t('weather.symbol.thunderstorm')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, maxWidth: '100%' }
})
