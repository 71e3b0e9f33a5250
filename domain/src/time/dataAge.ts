import { HOUR_MS } from './durations'
import { type Timestamp, toEpochMs } from './ist'

// A phone with a signal refreshes at least hourly, so older data means that refreshes have failed.
const OLD_DATA_AGE_MS = 2 * HOUR_MS

/** True when the age must be stated next to the data, also in speech and in banners. */
export function isDataOld(updatedAt: Timestamp, currentTime: number): boolean {
  return currentTime - toEpochMs(updatedAt) >= OLD_DATA_AGE_MS
}
