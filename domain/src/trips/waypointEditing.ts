import type { Position } from '../geo/position'
import { formatLatitude, formatLongitude, formatPosition } from '../geo/positionFormat'
import type { Waypoint } from '../records/trip'

/** Compares positions at the displayed precision. */
export function isRoundTrip(waypoints: readonly Position[]): boolean {
  return waypoints.length > 2 && formatPosition(waypoints[0]!) === formatPosition(waypoints.at(-1)!)
}

/** Appends `waypoint`. In a round trip it goes before the last waypoint, so that the route still ends at its start. */
export function addWaypoint(waypoints: readonly Waypoint[], waypoint: Waypoint): Waypoint[] {
  const index = isRoundTrip(waypoints) ? waypoints.length - 1 : waypoints.length

  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)]
}

export function removeWaypoint(waypoints: readonly Waypoint[], index: number): Waypoint[] {
  return waypoints.filter((_, otherIndex) => otherIndex !== index)
}

export function moveWaypoint(waypoints: readonly Waypoint[], index: number, targetIndex: number): Waypoint[] {
  const others = removeWaypoint(waypoints, index)

  return [...others.slice(0, targetIndex), waypoints[index]!, ...others.slice(targetIndex)]
}

/** The text of a position is rounded, so a coordinate whose text is unchanged keeps its stored value. */
export function replaceWaypoint(waypoints: readonly Waypoint[], index: number, edited: Waypoint): Waypoint[] {
  const { lat, lon } = waypoints[index]!
  const replacement = {
    lat: formatLatitude(edited.lat) === formatLatitude(lat) ? lat : edited.lat,
    lon: formatLongitude(edited.lon) === formatLongitude(lon) ? lon : edited.lon,
    label: edited.label
  }

  return waypoints.map((waypoint, otherIndex) => (otherIndex === index ? replacement : waypoint))
}
