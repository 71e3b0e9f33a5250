import type { Catch } from '../records/catch'
import { DAY_MS, MINUTE_MS } from '../time/durations'
import { getIstDate, IST_OFFSET_MINUTES, toEpochMs } from '../time/ist'
import { groupByKey } from './grouping'

/** `date` is an IST date as YYYY-MM-DD. */
export type CatchDay = { date: string; catches: Catch[] }

/** Equal times are ordered by `id`, so that every phone lists them alike. */
export function compareNewestFirst(first: Catch, second: Catch): number {
  if (first.caughtAt === second.caughtAt) return first.id < second.id ? -1 : 1

  return first.caughtAt > second.caughtAt ? -1 : 1
}

/** Unlike `getIstDate`, this allocates nothing, which matters because it runs once for every catch. */
function getIstDayNumber({ caughtAt }: Catch): number {
  return Math.floor((toEpochMs(caughtAt) + IST_OFFSET_MINUTES * MINUTE_MS) / DAY_MS)
}

/** The days, and the catches of each day, are ordered newest first. */
export function groupCatchesByDay(catches: readonly Catch[]): CatchDay[] {
  const catchesByDayNumber = groupByKey(catches, getIstDayNumber)

  return [...catchesByDayNumber.keys()]
    .sort((first, second) => second - first)
    .map(dayNumber => ({
      date: getIstDate(dayNumber * DAY_MS),
      catches: catchesByDayNumber.get(dayNumber)!.sort(compareNewestFirst)
    }))
}

/** `period` is an IST year as YYYY, or an IST month as YYYY-MM. */
export function listPeriodCatches(days: readonly CatchDay[], period: string): Catch[] {
  return days.filter(day => day.date.startsWith(period)).flatMap(day => day.catches)
}
