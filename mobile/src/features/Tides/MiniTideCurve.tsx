import type { TideEvent } from '@chakara/domain/tides/tide'
import { buildTideCurve } from '@chakara/domain/tides/tideCurve'
import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'
import { useAppearance } from '@hooks/useAppearance'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { createCurveScale } from './curveScale'
import { CurveSegments } from './CurveSegments'

const HEIGHT = 46
const MIN_WIDTH = 64
const MARKER_RADIUS = 6
const PAST_DURATION_MS = 3 * HOUR_MS

type MiniTideCurveProps = { events: TideEvent[]; currentTime: number; currentHeightM: number }

/** 24 hours of the curve with a marker at the present. It repeats the text beside it, so screen readers skip it. */
export function MiniTideCurve({ events, currentTime, currentHeightM }: MiniTideCurveProps): ReactNode {
  const { colors } = useAppearance()
  const [width, setWidth] = useState(MIN_WIDTH)
  const startTime = currentTime - PAST_DURATION_MS
  const endTime = startTime + DAY_MS
  const curve = buildTideCurve(events, startTime, endTime)
  const margin = MARKER_RADIUS + 1
  const scale = createCurveScale(curve.flat(), { startTime, endTime, width, top: margin, bottom: HEIGHT - margin })

  return (
    <View aria-hidden onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.frame}>
      <Svg width={width} height={HEIGHT} style={styles.drawing}>
        <CurveSegments curve={curve} scale={scale} baselineY={HEIGHT} />
        <Circle
          cx={scale.getX(currentTime)}
          cy={scale.getY(currentHeightM)}
          r={MARKER_RADIUS}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  frame: { flexGrow: 1, height: HEIGHT, minWidth: MIN_WIDTH }
})
