import type { RouteForecast } from '@chakara/domain/trips/routeForecast'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import type { RequestState } from '@hooks/useRequestState'
import { useTimeFormat } from '@hooks/useTimeFormat'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DataOrigin } from './DataOrigin'

type RouteForecastSummaryProps = { forecast: RouteForecast; requestState: RequestState }

/** The maxima with their times, then everything that the forecast does not cover. */
export function RouteForecastSummary({ forecast, requestState }: RouteForecastSummaryProps): ReactNode {
  const { windSpeedMps: wind, gustSpeedMps: gusts, waveHeightM: waves, coverageEnd, offsetKm } = forecast
  const { t } = useTranslation()
  const { formatDistance, formatMetres, formatSpeed } = useMeasurementFormat()
  const { formatDateTime } = useTimeFormat()

  const figures = [
    { label: t('weather.field.wind'), measurement: formatSpeed(wind?.value ?? null), time: wind?.time },
    { label: t('weather.field.gusts'), measurement: formatSpeed(gusts?.value ?? null), time: gusts?.time },
    { label: t('weather.field.waves'), measurement: formatMetres(waves?.value ?? null, 1), time: waves?.time }
  ]
  const limitations = [
    forecast.isRouteIncomplete && t('trips.forecast.routeIncomplete'),
    offsetKm !== null && t('trips.forecast.offset', { distance: formatDistance(offsetKm).text }),
    coverageEnd !== null && t('trips.forecast.periodIncomplete', { time: formatDateTime(coverageEnd) }),
    forecast.isWindIncomplete && t('trips.forecast.windIncomplete'),
    forecast.areWavesIncomplete && t(waves ? 'trips.forecast.wavesIncomplete' : 'trips.forecast.wavesMissing')
  ].filter(Boolean)

  return (
    <>
      <View style={styles.figures}>
        {figures.map(({ label, measurement, time }) => (
          <View key={label} accessible style={styles.figure}>
            <Figure label={label} measurement={measurement} />
            {time !== undefined && (
              <AppText variant="caption" color="textMuted">
                {formatDateTime(time)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {limitations.length > 0 && <Notice tone="caution" icon={TriangleAlert} message={limitations.join('\n')} />}
      <DataOrigin
        updatedAt={forecast.fetchedAt}
        requestState={requestState}
        credit={t('weather.credit', { source: forecast.source })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
})
