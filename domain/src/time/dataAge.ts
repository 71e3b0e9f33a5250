import { DAY_MS, HOUR_MS } from './durations'
import { type Timestamp, toEpochMs } from './ist'

// A phone with a signal refreshes at least hourly, so older data means that refreshes have failed.
const OLD_DATA_AGE_MS = 2 * HOUR_MS
const MAX_SAFETY_DATA_AGE_MS = DAY_MS
// Forecast rows are one hour apart, so a smaller error selects at worst the adjacent row.
const MAX_CLOCK_ERROR_MS = HOUR_MS

/** Data from the future also counts as older, because the clock is behind and the age is unknown. */
function isDataOlderThan(updatedAt: Timestamp, maxAgeMs: number, currentTime: number): boolean {
  const ageMs = currentTime - toEpochMs(updatedAt)

  return ageMs > maxAgeMs || ageMs < -MAX_CLOCK_ERROR_MS
}

/** True when the age must be stated next to the data, also in speech and in banners. */
export function isDataOld(updatedAt: Timestamp, currentTime: number): boolean {
  return isDataOlderThan(updatedAt, OLD_DATA_AGE_MS, currentTime)
}

/** True when the data can no longer show that there is no warning. */
export function isDataTooOld(updatedAt: Timestamp, currentTime: number): boolean {
  return isDataOlderThan(updatedAt, MAX_SAFETY_DATA_AGE_MS, currentTime)
}

export function isClockWrong(deviceTime: number, serverTime: number): boolean {
  return Math.abs(deviceTime - serverTime) > MAX_CLOCK_ERROR_MS
}
