import { formatIstTime } from '@chakara/domain/time/ist'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { STRONG_WIND_MPS } from '@chakara/domain/weather/thresholds'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { ChartLabel } from './ChartLabel'
import { THRESHOLD_DASHES, WindBars } from './WindBars'

export const LISTED_HOUR_COUNT = 48

const LEGEND_LINE_WIDTH = 17
const AXIS_LABEL_HALF_WIDTH = 26

type WindChartProps = { hours: HourlyForecast[]; selectedTime: string | null; onSelect: (time: string) => void }

/** Spans the window. `hours` must not be empty. */
export function WindChart({ hours, selectedTime, onSelect }: WindChartProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const { formatSpeed } = useMeasurementFormat()
  const { formatWeekday, formatDateTime } = useTimeFormat()
  const windowWidth = useWindowDimensions().width
  const width = windowWidth - 2 * SPACING.lg
  const [nowLabelWidth, setNowLabelWidth] = useState(0)
  const hourWidth = width / LISTED_HOUR_COUNT
  const peak = hours.reduce((first, second) =>
    (second.windSpeedMps ?? 0) > (first.windSpeedMps ?? 0) ? second : first
  )
  const peakValues = { speed: formatSpeed(peak.windSpeedMps).text, time: formatDateTime(peak.time) }

  function selectPressedHour({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.pageX - SPACING.lg) / hourWidth)
    const hour = hours[Math.max(0, Math.min(index, hours.length - 1))]
    if (hour) onSelect(hour.time)
  }

  function renderAxisLabel({ time }: HourlyForecast, index: number): ReactNode {
    const timeOfDay = formatIstTime(time)
    const x = (index + 0.5) * hourWidth
    const isOverlappingNow = x - AXIS_LABEL_HALF_WIDTH < nowLabelWidth
    if (isOverlappingNow || (timeOfDay !== '00:30' && timeOfDay !== '12:30')) return null

    const text = timeOfDay === '00:30' ? formatWeekday(time) : timeOfDay

    return (
      <ChartLabel
        key={time}
        text={text}
        centreX={Math.min(SPACING.lg + x, windowWidth - AXIS_LABEL_HALF_WIDTH)}
        top={0}
      />
    )
  }

  return (
    <Pressable
      role="img"
      aria-label={t('weather.chart.description', peakValues)}
      onPress={selectPressedHour}
      style={styles.chart}
    >
      <View style={styles.titleRow}>
        <AppText variant="small" isBold maxFontSizeMultiplier={1.3}>
          {t('weather.chart.title')}
        </AppText>
        <View style={styles.legend}>
          <Svg width={LEGEND_LINE_WIDTH} height={3}>
            <Line x2={LEGEND_LINE_WIDTH} y1={1.5} y2={1.5} stroke={colors.caution} strokeDasharray={THRESHOLD_DASHES} />
          </Svg>
          <AppText variant="caption" color="caution" maxFontSizeMultiplier={1.3} style={styles.legendText}>
            {t('weather.chart.threshold', { speed: formatSpeed(STRONG_WIND_MPS).text })}
          </AppText>
        </View>
      </View>
      <WindBars hours={hours} selectedTime={selectedTime} width={width} hourWidth={hourWidth} />
      <View style={styles.axis}>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.15}
          onLayout={event => setNowLabelWidth(event.nativeEvent.layout.width)}
        >
          {t('time.now')}
        </AppText>
        {hours.map(renderAxisLabel)}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  axis: { alignItems: 'flex-start', marginHorizontal: -SPACING.lg, overflow: 'hidden', paddingHorizontal: SPACING.lg },
  chart: { gap: SPACING.xs, paddingBottom: 6, paddingHorizontal: SPACING.lg },
  legend: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
  titleRow: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  }
})
