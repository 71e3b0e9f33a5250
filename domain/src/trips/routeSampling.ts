import { calculateDistanceKm } from '../geo/greatCircle'
import type { Position } from '../geo/position'
import { roundToForecastCell } from '../weather/forecastSelection'
import { listRouteLegs, type RouteLeg } from './route'

/** A third of the cache misses that the server allows one user in an hour. */
const MAX_ROUTE_CELL_COUNT = 20
const SPACING_GROWTH_FACTOR = 1.25

export const MIN_SAMPLE_SPACING_KM = 20

/** The end of the leg comes first, because a boat spends more time at a waypoint than between two. */
function listLegCandidates({ start, end, distanceKm }: RouteLeg, stepKm: number): Position[] {
  const stepCount = Math.ceil(distanceKm / stepKm)

  return Array.from({ length: stepCount }, (_, index) => ({
    lat: end.lat + ((start.lat - end.lat) * index) / stepCount,
    lon: end.lon + ((start.lon - end.lon) * index) / stepCount
  }))
}

function sampleRoute(waypoints: readonly Position[], spacingKm: number): Position[] {
  const samples = waypoints.slice(0, 1)
  for (const leg of listRouteLegs(waypoints)) {
    for (const candidate of listLegCandidates(leg, spacingKm / 4)) {
      if (samples.every(sample => calculateDistanceKm(sample, candidate) >= spacingKm)) samples.push(candidate)
      if (samples.length > MAX_ROUTE_CELL_COUNT) return sampleRoute(waypoints, spacingKm * SPACING_GROWTH_FACTOR)
    }
  }

  return samples
}

/**
 * Returns at most 20 forecast cells, spread over the whole route. Below that limit, appending a waypoint keeps the
 * earlier cells, so their stored forecasts stay in use.
 */
export function listRouteForecastCells(waypoints: readonly Position[]): Position[] {
  return sampleRoute(waypoints, MIN_SAMPLE_SPACING_KM).map(roundToForecastCell)
}
