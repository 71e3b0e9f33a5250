import { DAY_MS } from '../time/durations'
import { addDays, countIstDaysBetween, getIstDayStart, toEpochMs } from '../time/ist'
import type { TideEvent } from './tide'
import { areEventsContinuous, buildTideCurve, type TidePoint } from './tideCurve'

/** The number of days after today for which the phone stores tides: the length of the longest trip. */
export const OFFLINE_TIDE_DAY_COUNT = 45

export type TideDay = { date: string; events: TideEvent[]; curve: TidePoint[][]; hasGap: boolean }

/** `date` is an IST date. The curve continues to both midnights, from the events of the adjacent days. */
export function buildTideDay(events: readonly TideEvent[], date: string): TideDay {
  const startTime = getIstDayStart(date)
  const endTime = startTime + DAY_MS
  const curve = buildTideCurve(events, startTime, endTime)

  return {
    date,
    events: events.filter(event => toEpochMs(event.time) >= startTime && toEpochMs(event.time) < endTime),
    curve,
    hasGap: !curve.some(segment => segment[0]?.time === startTime && segment.at(-1)?.time === endTime)
  }
}

/** Returns the IST dates from `today` to the last event, at most to day 45. It is empty when the table has ended. */
export function listTideDates(events: readonly TideEvent[], today: string): string[] {
  const lastEvent = events.at(-1)
  if (!lastEvent) return []

  const lastDayOffset = Math.min(countIstDaysBetween(getIstDayStart(today), lastEvent.time), OFFLINE_TIDE_DAY_COUNT)

  return Array.from({ length: Math.max(0, lastDayOffset + 1) }, (_, dayOffset) => addDays(today, dayOffset))
}

/** Returns the next high and low in time order. The second is omitted when a gap precedes it. */
export function listNextTides(events: readonly TideEvent[], currentTime: number): TideEvent[] {
  const [first, second] = events.filter(event => toEpochMs(event.time) > currentTime)
  if (!first) return []

  return second && areEventsContinuous(first, second) ? [first, second] : [first]
}
