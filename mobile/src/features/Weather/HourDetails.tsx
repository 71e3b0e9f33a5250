import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { AppText } from '@components/Elements/AppText'
import { FlowArrow } from '@components/Elements/FlowArrow'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { buildMeasurement, formatNumber } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsTableLayout } from './hourTable'
import { useWeatherFormat } from './useWeatherFormat'

type Detail = { label: string; text: string; flow?: { directionDeg: number | null; convention: 'from' | 'towards' } }

export function HourDetails({ hour }: { hour: HourlyForecast }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatSpeed, formatMetres, formatCurrentSpeed } = useMeasurementFormat()
  const { formatSymbol, formatFlow } = useWeatherFormat()
  const cellStyle = useIsTableLayout() ? styles.thirdWidthCell : styles.halfWidthCell
  const formatTemperature = (temperatureC: number | null, decimalCount: number): string =>
    buildMeasurement(formatNumber(temperatureC, decimalCount), t('weather.unit.celsius')).text
  const wavePeriod = buildMeasurement(formatNumber(hour.wavePeriodS, 0), t('weather.unit.seconds'))

  const details: Detail[] = [
    {
      label: t('weather.field.wind'),
      text: formatSpeed(hour.windSpeedMps).text,
      flow: { directionDeg: hour.windDirDeg, convention: 'from' }
    },
    {
      label: t('weather.field.waves'),
      text: formatMetres(hour.waveHeightM, 1).text,
      flow: { directionDeg: hour.waveDirDeg, convention: 'from' }
    },
    {
      label: t('weather.field.current'),
      text: formatCurrentSpeed(hour.currentSpeedKn).text,
      flow: { directionDeg: hour.currentDirDeg, convention: 'towards' }
    },
    { label: t('weather.field.gusts'), text: formatSpeed(hour.gustSpeedMps).text },
    { label: t('weather.field.wavePeriod'), text: wavePeriod.text },
    { label: t('weather.field.seaTemperature'), text: formatTemperature(hour.seaTemperatureC, 1) },
    { label: t('weather.field.temperature'), text: formatTemperature(hour.temperatureC, 0) },
    { label: t('weather.field.swell'), text: formatMetres(hour.swellHeightM, 1).text },
    { label: t('weather.field.sky'), text: formatSymbol(hour.symbol) }
  ]

  return (
    <View style={styles.grid}>
      {details.map(({ label, text, flow }) => (
        <View key={label} accessible style={cellStyle}>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <AppText isBold maxFontSizeMultiplier={1.5}>
            {text}
          </AppText>
          {flow && flow.directionDeg !== null && (
            <View style={styles.flow}>
              <FlowArrow directionDeg={flow.directionDeg} convention={flow.convention} size={15} />
              <AppText variant="caption" maxFontSizeMultiplier={1.5} style={styles.flowText}>
                {formatFlow(flow.directionDeg, flow.convention)}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  flow: { alignItems: 'center', columnGap: 3, flexDirection: 'row' },
  flowText: { flexShrink: 1 },
  grid: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
    rowGap: SPACING.sm
  },
  halfWidthCell: { flexBasis: '45%', flexGrow: 1, paddingRight: SPACING.sm },
  thirdWidthCell: { minWidth: '33.3%', paddingRight: SPACING.xs }
}))
