import { reverseDirection } from '../geo/compass'
import type { Position } from '../geo/position'
import { type BoundaryProximity, findNearestBoundary } from './proximity'

/** On the line itself the bearing to the nearest point is undefined. */
const MIN_DISTANCE_KM = 0.001
/** From further beyond a line, the straight course to it can lead across the neighbour's mainland. */
const MAX_DISTANCE_KM = 30

const PROBE_DISTANCE_KM = 2
const MIN_CLEARANCE_GAIN_KM = 1

/**
 * Returns the true bearing that leads back over the line, or away from it, or `null` when there is no reliable one.
 * The bearing is tested at a probe position, because near a junction it can lead towards the other line.
 */
export function calculateRetreatBearingDeg(position: Position, boundary: BoundaryProximity): number | null {
  const { position: nearestPoint, bearingDeg, distanceKm, isBeyond } = boundary
  if (distanceKm < MIN_DISTANCE_KM || distanceKm > MAX_DISTANCE_KM) return null

  // The fraction is 0 at `position` and 1 at `nearestPoint`.
  const probeFraction = isBeyond ? 1 + PROBE_DISTANCE_KM / distanceKm : -PROBE_DISTANCE_KM / distanceKm
  const probe = findNearestBoundary({
    lat: position.lat + probeFraction * (nearestPoint.lat - position.lat),
    lon: position.lon + probeFraction * (nearestPoint.lon - position.lon)
  })
  const clearanceGainKm = isBeyond ? probe.distanceKm : probe.distanceKm - distanceKm
  if (probe.isBeyond || clearanceGainKm < MIN_CLEARANCE_GAIN_KM) return null

  return isBeyond ? bearingDeg : reverseDirection(bearingDeg)
}
