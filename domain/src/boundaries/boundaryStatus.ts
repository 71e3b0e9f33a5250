import type { Position } from '../geo/position'
import { isReadingOlderThan } from '../navigation/readingAge'
import { HOUR_MS, MINUTE_MS } from '../time/durations'
import type { BoundaryProximity } from './proximity'
import { calculateRetreatBearingDeg } from './retreatBearing'
import {
  type BoundaryWarning,
  calculateBoundaryWarning,
  CONTINUOUS_WATCH_DISTANCE_KM,
  isContinuousWatchRequired
} from './warning'

/** After a longer gap between readings, an unchanged level is announced again. */
const LEVEL_LIFETIME_MS = 10 * MINUTE_MS

/** 40 knots. */
const MAX_BOAT_SPEED_KMH = 74
const MIN_SAMPLING_INTERVAL_MS = MINUTE_MS
/** Limits the time for which one wrong reading can suspend the warning. */
const MAX_SAMPLING_INTERVAL_MS = 15 * MINUTE_MS

export type BoundaryStatus = BoundaryWarning & { retreatBearingDeg: number | null; measuredAt: number }

export function calculateBoundaryStatus(
  previousStatus: BoundaryStatus | null,
  reading: Position & { measuredAt: number }
): BoundaryStatus {
  const { measuredAt } = reading
  const isConsecutive = previousStatus !== null && !isReadingOlderThan(previousStatus, LEVEL_LIFETIME_MS, measuredAt)
  const warning = calculateBoundaryWarning(isConsecutive ? previousStatus.level : 'none', reading)
  const retreatBearingDeg = warning.level === 'none' ? null : calculateRetreatBearingDeg(reading, warning.boundary)

  return { ...warning, retreatBearingDeg, measuredAt }
}

/** The time in which the fastest boat can reach the continuously watched area. */
function calculateSamplingIntervalMs({ distanceKm }: BoundaryProximity): number {
  const travelTimeMs = ((distanceKm - CONTINUOUS_WATCH_DISTANCE_KM) / MAX_BOAT_SPEED_KMH) * HOUR_MS

  return Math.min(Math.max(travelTimeMs, MIN_SAMPLING_INTERVAL_MS), MAX_SAMPLING_INTERVAL_MS)
}

/** True while the boundary warning needs the receiver. `status` is `null` before the first reading. */
export function isReadingDue(status: BoundaryStatus | null, currentTime: number): boolean {
  if (!status || isContinuousWatchRequired(status.boundary)) return true

  return isReadingOlderThan(status, calculateSamplingIntervalMs(status.boundary), currentTime)
}
