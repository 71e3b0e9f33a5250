import { calculateBearingDeg, calculateDistanceKm } from '../geo/greatCircle'
import type { Position } from '../geo/position'

/** `bearingDeg` is the true bearing from `start`. */
export type RouteLeg = { start: Position; end: Position; bearingDeg: number; distanceKm: number }

/** The leg at index `n` leads from waypoint `n` to waypoint `n + 1`. */
export function listRouteLegs(waypoints: readonly Position[]): RouteLeg[] {
  return waypoints.slice(1).map((end, index) => {
    const start = waypoints[index]!

    return { start, end, bearingDeg: calculateBearingDeg(start, end), distanceKm: calculateDistanceKm(start, end) }
  })
}

export function calculateRouteDistanceKm(waypoints: readonly Position[]): number {
  return listRouteLegs(waypoints).reduce((totalKm, leg) => totalKm + leg.distanceKm, 0)
}
