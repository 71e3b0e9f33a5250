import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

const DIAL_SIZE = 88
/** The Latin letter in every language, as on a compass card and in positions. */
const NORTH_LETTER_PATH = 'M-3.5-29v-9l7 9v-9'

/** Every 30°, except north, where the letter is. */
const TICK_BEARINGS_DEG = Array.from({ length: 11 }, (_, index) => (index + 1) * 30)

/** North is up, as on the chart. The dial does not turn with the phone. */
export function BearingDial({ bearingDeg, label }: { bearingDeg: number; label: string }): ReactNode {
  const { colors } = useAppearance()

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-44 -44 88 88">
        <Circle r={43} fill={colors.canvas} stroke={colors.border} strokeWidth={2} />
        {TICK_BEARINGS_DEG.map(tickDeg => (
          <Path
            key={tickDeg}
            d="M0-40v5"
            stroke={colors.textMuted}
            strokeWidth={1.2}
            transform={`rotate(${tickDeg})`}
          />
        ))}
        <Path d={NORTH_LETTER_PATH} fill="none" stroke={colors.textMuted} strokeWidth={1.8} strokeLinejoin="round" />
        <Path d="M0-24 14 19 0 10-14 19Z" fill={colors.primary} transform={`rotate(${Math.round(bearingDeg)})`} />
      </Svg>
    </View>
  )
}
