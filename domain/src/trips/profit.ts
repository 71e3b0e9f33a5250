import { roundToDecimals } from '../numbers/rounding'
import type { Trip } from '../records/trip'

/** Negative for a loss. Returns `null` unless both amounts are known, because a missing amount is not zero. */
export function calculateProfitInr({
  revenueInr,
  expensesInr
}: Pick<Trip, 'revenueInr' | 'expensesInr'>): number | null {
  return revenueInr === null || expensesInr === null ? null : roundToDecimals(revenueInr - expensesInr, 2)
}

/** Matches the digit before each separator: thousands, then lakhs and crores. */
const INDIAN_GROUPING_PATTERN = /\d(?=(\d{2})*\d{3}\b)/g

/** Returns "₹1,25,000", with paise only when there are any. Hermes's `Intl` depends on the phone's locale data. */
export function formatRupees(amountInr: number): string {
  const digits = amountInr.toFixed(Number.isInteger(amountInr) ? 0 : 2)

  return `₹${digits.replace(INDIAN_GROUPING_PATTERN, '$&,')}`
}
