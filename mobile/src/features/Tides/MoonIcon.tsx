import type { MoonPhase } from '@chakara/domain/astronomy/moon'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

const RADIUS = 9

/** Draws the lit part of the moon, which is on the right while it waxes. */
export function MoonIcon({ phase: { illuminatedFraction, nextPhase } }: { phase: MoonPhase }): ReactNode {
  const { colors } = useAppearance()
  const isWaxing = nextPhase === 'full'
  const isGibbous = illuminatedFraction > 0.5
  const terminatorRadius = (RADIUS * Math.abs(1 - 2 * illuminatedFraction)).toFixed(2)
  const limbArc = `A${RADIUS} ${RADIUS} 0 0 ${isWaxing ? 1 : 0} 0 ${RADIUS}`
  const terminatorArc = `A${terminatorRadius} ${RADIUS} 0 0 ${isWaxing === isGibbous ? 1 : 0} 0 ${-RADIUS}`

  return (
    <Svg width={22} height={22} viewBox="-11 -11 22 22" aria-hidden>
      <Circle r={RADIUS + 0.75} fill={colors.brandRaised} stroke={colors.textMuted} strokeWidth={1.5} />
      <Path d={`M0 ${-RADIUS}${limbArc}${terminatorArc}`} fill={colors.onBrand} />
    </Svg>
  )
}
