import type { TidePoint } from '@chakara/domain/tides/tideCurve'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { G, Path } from 'react-native-svg'

import type { CurveScale } from './curveScale'

type CurveSegmentsProps = { curve: TidePoint[][]; scale: CurveScale; baselineY: number }

/** Draws each segment of `curve` inside an `Svg`, filled down to `baselineY`. */
export function CurveSegments({ curve, scale: { getX, getY }, baselineY }: CurveSegmentsProps): ReactNode {
  const { colors } = useAppearance()

  return curve.map(points => {
    const startTime = points[0]!.time
    const coordinates = points.map(({ time, heightM }) => `${getX(time).toFixed(1)} ${getY(heightM).toFixed(1)}`)
    const linePath = `M${coordinates.join('L')}`

    return (
      <G key={startTime}>
        <Path d={`${linePath}V${baselineY}H${getX(startTime)}Z`} fill={colors.primary} fillOpacity={0.15} />
        <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" />
      </G>
    )
  })
}
