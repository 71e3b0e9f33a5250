import { calculateDistanceKm } from '../geo/greatCircle'
import type { Position } from '../geo/position'

const DEPARTURE_RADIUS_KM = 3
const MAX_ARRIVAL_RADIUS_KM = 0.5
const MIN_ARRIVAL_RADIUS_KM = 0.05

export type RouteProgress = {
  /** Equals the number of waypoints when the route is finished. */
  nextWaypointIndex: number
  /** Set for a waypoint that the user selects, which counts as reached only after a position outside its radius. */
  isArrivalSuspended: boolean
}

/** A first waypoint at `landingCentre` is the departure, also for a trip that is started after leaving it. */
export function getInitialWaypointIndex(waypoints: readonly Position[], landingCentre: Position): number {
  return calculateDistanceKm(waypoints[0]!, landingCentre) <= DEPARTURE_RADIUS_KM ? 1 : 0
}

/** At most half of the incoming leg, so that a boat at the previous waypoint is outside the radius. */
function calculateArrivalRadiusKm(waypoint: Position, previousWaypoint: Position | undefined): number {
  const legDistanceKm = previousWaypoint ? calculateDistanceKm(previousWaypoint, waypoint) : Infinity

  return Math.max(MIN_ARRIVAL_RADIUS_KM, Math.min(legDistanceKm / 2, MAX_ARRIVAL_RADIUS_KM))
}

/**
 * Returns `progress` itself when `position` changes nothing. Only the next waypoint is tested, so a round trip does
 * not finish at its start.
 */
export function updateRouteProgress(
  progress: RouteProgress,
  waypoints: readonly Position[],
  position: Position
): RouteProgress {
  const { nextWaypointIndex, isArrivalSuspended } = progress
  const waypoint = waypoints[nextWaypointIndex]
  if (!waypoint) return progress

  const radiusKm = calculateArrivalRadiusKm(waypoint, waypoints[nextWaypointIndex - 1])
  const isInsideRadius = calculateDistanceKm(position, waypoint) <= radiusKm
  if (isArrivalSuspended) return isInsideRadius ? progress : { nextWaypointIndex, isArrivalSuspended: false }

  return isInsideRadius ? { nextWaypointIndex: nextWaypointIndex + 1, isArrivalSuspended: false } : progress
}
