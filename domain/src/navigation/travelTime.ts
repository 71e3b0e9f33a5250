import { KMH_PER_MPS } from '../numbers/units'
import { HOUR_MS } from '../time/durations'

/** About 1 knot. A lower speed is drift or receiver noise. */
const MIN_MOVING_SPEED_MPS = 0.5

/** Returns `null` when `speedMps` is unknown or the boat is not moving. */
export function estimateTravelTimeMs(distanceKm: number, speedMps: number | null): number | null {
  if (speedMps === null || speedMps < MIN_MOVING_SPEED_MPS) return null

  return (distanceKm / (speedMps * KMH_PER_MPS)) * HOUR_MS
}
