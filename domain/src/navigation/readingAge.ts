import { SECOND_MS } from '../time/durations'

/** An older reading is lost, and must not be presented as the current position. */
export const READING_LIFETIME_MS = 60 * SECOND_MS
/** The period at which screens test whether their reading is lost. */
export const READING_CHECK_INTERVAL_MS = 5 * SECOND_MS

/** A reading from the future also counts as older, because the clock was set back and its age is unknown. */
export function isReadingOlderThan(reading: { measuredAt: number }, maxAgeMs: number, currentTime: number): boolean {
  return Math.abs(currentTime - reading.measuredAt) > maxAgeMs
}

export function isReadingLost(reading: { measuredAt: number }, currentTime: number): boolean {
  return isReadingOlderThan(reading, READING_LIFETIME_MS, currentTime)
}
