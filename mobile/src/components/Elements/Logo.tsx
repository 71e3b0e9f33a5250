import { NIGHT_COLORS } from '@constants/colors'
import type { ReactNode } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

const { brand, cautionFill, onBrand, primary } = NIGHT_COLORS

/** For the `brand` background. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" aria-hidden>
      <Path
        d="M86 38C78 25 66 19 54 19 42 19 32 25 25 34L10 22c1 6 3 11 7 16-4 5-6 10-7 16l15-12c7 9 17 15 29 15 12 0 24-6 32-19Z"
        fill={cautionFill}
      />
      <Path d="M61 27c-4 7-4 15 0 22" stroke={brand} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={71} cy={35} r={3} fill={brand} />
      <Path
        d="M12 69c6-5 12-5 18 0s12 5 18 0 12-5 18 0 12 5 18 0"
        stroke={onBrand}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M30 82c6 5 12 5 18 0s12-5 18 0" stroke={primary} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  )
}
