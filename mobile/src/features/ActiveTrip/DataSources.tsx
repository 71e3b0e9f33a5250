import type { Position } from '@chakara/domain/geo/position'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useForecast } from '@hooks/useForecast'
import { useLastUpdatedText } from '@hooks/useLastUpdatedText'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useChartAdvisories } from './useChartAdvisories'

type DataSourcesProps = { waypoints: readonly Position[]; forecastPosition: Position }

/** Credits the forecast of the safety banner and the advisories on the chart. */
export function DataSources({ waypoints, forecastPosition }: DataSourcesProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatDistance } = useMeasurementFormat()
  const { forecast, offsetKm, updatedAt } = useForecast(forecastPosition)
  const lastUpdatedText = useLastUpdatedText(updatedAt)
  const agencies = new Set(useChartAdvisories(waypoints).map(advisory => advisory.sourceAgency))
  const lines = [
    forecast && `${t('home.weather.credit', { source: forecast.source })} · ${lastUpdatedText}`,
    offsetKm !== null && t('weather.location.offset', { distance: formatDistance(offsetKm).text }),
    agencies.size > 0 && t('activeTrip.advisorySources', { sources: [...agencies].join(', ') })
  ].filter(Boolean)
  if (lines.length === 0) return null

  return (
    <AppText variant="caption" color="textMuted" style={styles.sources}>
      {lines.join('\n')}
    </AppText>
  )
}

const useStyles = createStyleHook(colors => ({
  sources: { borderColor: colors.border, borderTopWidth: 1, paddingVertical: SPACING.xs }
}))
