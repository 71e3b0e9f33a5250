import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { STRONG_WIND_MPS } from '@chakara/domain/weather/thresholds'
import { useAppearance } from '@hooks/useAppearance'
import { Fragment, type ReactNode } from 'react'
import Svg, { Line, Rect } from 'react-native-svg'

import { calculateScaleMaxMps, getBarColors } from './windScale'

export const THRESHOLD_DASHES = [4, 2.5]

const HEIGHT = 96
const BAR_GAP = 1.6

type WindBarsProps = { hours: HourlyForecast[]; selectedTime: string | null; width: number; hourWidth: number }

export function WindBars({ hours, selectedTime, width, hourWidth }: WindBarsProps): ReactNode {
  const { colors } = useAppearance()
  const scaleMaxMps = calculateScaleMaxMps(hours)
  const thresholdY = HEIGHT * (1 - STRONG_WIND_MPS / scaleMaxMps)

  function renderBar(index: number, speedMps: number | null, fill: string): ReactNode {
    if (speedMps === null) return null

    const height = (HEIGHT * speedMps) / scaleMaxMps
    const x = index * hourWidth + BAR_GAP / 2

    return <Rect x={x} y={HEIGHT - height} width={hourWidth - BAR_GAP} height={height} rx={1} fill={fill} />
  }

  return (
    <Svg width={width} height={HEIGHT}>
      {hours.map(({ time, windSpeedMps, gustSpeedMps }, index) => {
        const { windColor, gustColor } = getBarColors(windSpeedMps)

        return (
          <Fragment key={time}>
            {renderBar(index, gustSpeedMps, colors[gustColor])}
            {renderBar(index, windSpeedMps, colors[time === selectedTime ? 'text' : windColor])}
          </Fragment>
        )
      })}
      {/* Grey marks the hours after the forecast's end, which would otherwise look calm. */}
      <Rect x={hours.length * hourWidth} width={width} height={HEIGHT} fill={colors.inputFill} />
      <Line x2={width} y1={thresholdY} y2={thresholdY} stroke={colors.caution} strokeDasharray={THRESHOLD_DASHES} />
    </Svg>
  )
}
