import { describe, expect, it } from 'vitest'

import { calculateMoonPhase } from '../moon'

describe('calculateMoonPhase', () => {
  it.each([
    ['2026-10-07', 'new', 3],
    ['2026-10-10', 'new', 0],
    ['2026-10-11', 'full', 15],
    ['2026-10-26', 'full', 0]
  ])('on %s returns a %s moon in %d days', (date, nextPhase, remainingDayCount) => {
    expect(calculateMoonPhase(date)).toMatchObject({ nextPhase, remainingDayCount })
  })

  it('dates the new moon of 21 September 2025 at 19:54 UTC on the 22nd', () => {
    expect(calculateMoonPhase('2025-09-22')).toMatchObject({ nextPhase: 'new', remainingDayCount: 0 })
  })

  it('returns a fully lit moon on the day of the full moon', () => {
    expect(calculateMoonPhase('2026-10-26').illuminatedFraction).toBeCloseTo(1, 2)
  })
})
