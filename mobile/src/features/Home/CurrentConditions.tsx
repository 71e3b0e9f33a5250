import type { Position } from '@chakara/domain/geo/position'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { FlowArrow } from '@components/Elements/FlowArrow'
import { SPACING } from '@constants/layout'
import { WeatherSymbolIcon } from '@features/Weather/WeatherSymbolIcon'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { buildMeasurement, formatNumber } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type CurrentConditionsProps = { hour: HourlyForecast; position: Position; currentTime: number }

export function CurrentConditions({ hour, position, currentTime }: CurrentConditionsProps): ReactNode {
  const { t } = useTranslation()
  const { formatSpeed, formatMetres, formatCompassPoint } = useMeasurementFormat()

  return (
    <View style={styles.row}>
      <View style={styles.wind}>
        <Figure
          size="figure"
          appearance="onBrand"
          label={t('weather.field.wind')}
          measurement={formatSpeed(hour.windSpeedMps)}
        />
        {hour.windDirDeg !== null && (
          <View style={styles.direction}>
            <FlowArrow directionDeg={hour.windDirDeg} convention="from" color="onBrandMuted" size={18} />
            <AppText variant="small" color="onBrandMuted" maxFontSizeMultiplier={1.5} style={styles.directionText}>
              {t('weather.value.from', { direction: formatCompassPoint(hour.windDirDeg) })}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.waves}>
        <Figure
          size="figure"
          appearance="onBrand"
          label={t('weather.field.waves')}
          measurement={formatMetres(hour.waveHeightM, 1)}
        />
        {hour.wavePeriodS !== null && (
          <AppText variant="small" color="onBrandMuted" maxFontSizeMultiplier={1.5}>
            {t('home.weather.wavePeriod', { seconds: Math.round(hour.wavePeriodS) })}
          </AppText>
        )}
      </View>
      <View style={styles.symbol}>
        <WeatherSymbolIcon symbol={hour.symbol} time={currentTime} position={position} size={42} color="onBrand" />
        <AppText variant="small" color="onBrandMuted" maxFontSizeMultiplier={1.2}>
          {buildMeasurement(formatNumber(hour.temperatureC, 0), t('weather.unit.celsius')).text}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  direction: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  directionText: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  symbol: { alignItems: 'center', gap: SPACING.md, justifyContent: 'flex-end', minWidth: 48 },
  waves: { flex: 4 },
  wind: { flex: 5 }
})
