import type { SunTimes } from '@chakara/domain/astronomy/sun'
import { findHeightRange, type TideState } from '@chakara/domain/tides/tideCurve'
import type { TideDay } from '@chakara/domain/tides/tideDays'
import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'
import { formatIstTime, getIstDayStart, toEpochMs } from '@chakara/domain/time/ist'
import { ChartLabel } from '@features/Weather/ChartLabel'
import { useAppearance } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle, Line, Rect } from 'react-native-svg'

import { createCurveScale } from './curveScale'
import { CurveSegments } from './CurveSegments'

const PLOT_HEIGHT = 176
const AXIS_HEIGHT = 26
/** The space above the curve holds the labels of the highs and "Now", and the space below those of the lows. */
const CURVE_EXTENT = { top: 52, bottom: PLOT_HEIGHT - 36 }
const LABEL_HALF_WIDTH = 24
/** Fits the longest translation of "Now". */
const NOW_LABEL_HALF_WIDTH = 38
const AXIS_HOURS = [6, 12, 18]

type TideChartProps = { day: TideDay; state: TideState | null; sunTimes: SunTimes | null; currentTime: number }

/** Spans the window from midnight to midnight. `day.curve` must not be empty. */
export function TideChart({ day, state, sunTimes, currentTime }: TideChartProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const { formatMetres } = useMeasurementFormat()
  const { formatDate } = useTimeFormat()
  const { width } = useWindowDimensions()
  const startTime = getIstDayStart(day.date)
  const points = [...day.curve.flat(), ...day.events]
  const scale = createCurveScale(points, { startTime, endTime: startTime + DAY_MS, width, ...CURVE_EXTENT })
  const { getX, getY } = scale
  const markers = day.events.map(event => ({ ...event, x: getX(toEpochMs(event.time)), y: getY(event.heightM) }))
  const clampLabelX = (x: number, halfWidth = LABEL_HALF_WIDTH): number =>
    Math.max(halfWidth, Math.min(x, width - halfWidth))
  const currentX = getX(currentTime)
  const isLineObstructed = markers.some(
    ({ kind, x }) => kind === 'high' && Math.abs(clampLabelX(x) - currentX) < LABEL_HALF_WIDTH
  )

  const { minHeightM, maxHeightM } = findHeightRange(points)
  const description = t('tides.curveDescription', {
    date: formatDate(startTime),
    lowest: formatMetres(minHeightM, 2).text,
    highest: formatMetres(maxHeightM, 2).text
  })

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {sunTimes && <Rect width={Math.max(0, getX(sunTimes.sunriseTime))} height={PLOT_HEIGHT} fill={colors.canvas} />}
        {sunTimes && <Rect x={getX(sunTimes.sunsetTime)} width={width} height={PLOT_HEIGHT} fill={colors.canvas} />}
        <CurveSegments curve={day.curve} scale={scale} baselineY={PLOT_HEIGHT} />
        {markers.map(({ time, x, y }) => (
          <Circle key={time} cx={x} cy={y} r={4} fill={colors.surface} stroke={colors.primary} strokeWidth={2} />
        ))}
        {state && !isLineObstructed && (
          <Line x1={currentX} x2={currentX} y1={26} y2={getY(state.heightM)} stroke={colors.text} />
        )}
        {state && (
          <Circle
            cx={currentX}
            cy={getY(state.heightM)}
            r={6.5}
            fill={colors.text}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
      {markers.map(({ time, kind, x, y }) => (
        <ChartLabel
          key={time}
          text={formatIstTime(time)}
          centreX={clampLabelX(x)}
          top={kind === 'high' ? y - 27 : y + 8}
          isEmphasised
        />
      ))}
      {state && <ChartLabel text={t('time.now')} centreX={clampLabelX(currentX, NOW_LABEL_HALF_WIDTH)} top={6} />}
      {AXIS_HOURS.map(hour => startTime + hour * HOUR_MS).map(time => (
        <ChartLabel key={time} text={formatIstTime(time)} centreX={getX(time)} top={PLOT_HEIGHT + 4} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + AXIS_HEIGHT, overflow: 'hidden' }
})
