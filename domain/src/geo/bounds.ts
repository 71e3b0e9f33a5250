import { calculateDistanceKm } from './greatCircle'
import type { Position } from './position'

export type Bounds = [west: number, south: number, east: number, north: number]

/** The area that the bundled chart covers at zoom 6 to 10. */
export const CHART_BOUNDS: Bounds = [64, 3, 96, 26]

export function isInsideBounds({ lat, lon }: Position, [west, south, east, north]: Bounds): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north
}

export function isInsideChartArea(position: Position): boolean {
  return isInsideBounds(position, CHART_BOUNDS)
}

/** `positions` must not be empty. */
export function calculateBounds(positions: readonly Position[]): Bounds {
  const longitudes = positions.map(position => position.lon)
  const latitudes = positions.map(position => position.lat)

  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)]
}

/** Returns 0 for a position inside the bounds. */
export function calculateDistanceToBoundsKm(position: Position, [west, south, east, north]: Bounds): number {
  return calculateDistanceKm(position, {
    lat: Math.min(Math.max(position.lat, south), north),
    lon: Math.min(Math.max(position.lon, west), east)
  })
}
