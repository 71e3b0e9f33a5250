import { getMoonIllumination } from 'suncalc'

import { DAY_MS } from '../time/durations'
import { getIstDayStart } from '../time/ist'

export type MoonPhase = {
  /** From 0 at new moon to 1 at full moon, at noon. */
  illuminatedFraction: number
  nextPhase: 'new' | 'full'
  /** The number of IST days until `nextPhase`, which is 0 on its own day. */
  remainingDayCount: number
}

/** `date` is an IST date. */
export function calculateMoonPhase(date: string): MoonPhase {
  const dayStart = getIstDayStart(date)
  const isWaxingAfter = (dayCount: number): boolean =>
    getMoonIllumination(new Date(dayStart + dayCount * DAY_MS)).waxing
  const isWaxing = isWaxingAfter(0)

  let remainingDayCount = 0
  while (isWaxingAfter(remainingDayCount + 1) === isWaxing) remainingDayCount += 1

  return {
    illuminatedFraction: getMoonIllumination(new Date(dayStart + DAY_MS / 2)).fraction,
    nextPhase: isWaxing ? 'full' : 'new',
    remainingDayCount
  }
}
