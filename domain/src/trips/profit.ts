import { roundToDecimals } from '../numbers/rounding'
import type { Trip } from '../records/trip'

/** Negative for a loss. Returns `null` unless both amounts are known, because a missing amount is not zero. */
export function calculateProfitInr({
  revenueInr,
  expensesInr
}: Pick<Trip, 'revenueInr' | 'expensesInr'>): number | null {
  return revenueInr === null || expensesInr === null ? null : roundToDecimals(revenueInr - expensesInr, 2)
}

/** Returns "₹1,25,000", with paise only when there are any. */
export function formatRupees(amountInr: number): string {
  const minimumFractionDigits = Number.isInteger(amountInr) ? 0 : 2

  return `₹${amountInr.toLocaleString('en-IN', { minimumFractionDigits, maximumFractionDigits: 2 })}`
}
