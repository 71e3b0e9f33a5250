import type { Dayjs } from 'dayjs'

import { getIstDate, getIstDayStart, type Timestamp, toIstCalendar } from '../time/ist'
import { type CatchDay, listPeriodCatches } from './catchDays'
import { sumWeightKg } from './totals'

const MONTHS_PER_PAGE = 6

export type MonthlyTotal = {
  month: string
  weightKg: number
  /** The fraction of the heaviest month of its page, from 0 to 1. */
  relativeWeight: number
}

/** Returns YYYY-MM, which is the format of every month in this module. */
export function getIstMonth(timestamp: Timestamp): string {
  return getIstDate(timestamp).slice(0, 7)
}

export function toMonthCalendar(month: string): Dayjs {
  return toIstCalendar(getIstDayStart(`${month}-01`))
}

export function addMonths(month: string, monthCount: number): string {
  return toMonthCalendar(month).add(monthCount, 'month').format('YYYY-MM')
}

/** Returns the page of six months that contains `selectedMonth`, oldest first. The latest ends at `currentMonth`. */
export function listMonthlyTotals(
  days: readonly CatchDay[],
  selectedMonth: string,
  currentMonth: string
): MonthlyTotal[] {
  const monthOffset = toMonthCalendar(currentMonth).diff(toMonthCalendar(selectedMonth), 'month')
  const lastMonth = addMonths(currentMonth, -Math.floor(monthOffset / MONTHS_PER_PAGE) * MONTHS_PER_PAGE)
  const totals = Array.from({ length: MONTHS_PER_PAGE }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - MONTHS_PER_PAGE)

    return { month, weightKg: sumWeightKg(listPeriodCatches(days, month)) }
  })
  const maxWeightKg = Math.max(...totals.map(total => total.weightKg))

  return totals.map(total => ({ ...total, relativeWeight: maxWeightKg === 0 ? 0 : total.weightKg / maxWeightKg }))
}
