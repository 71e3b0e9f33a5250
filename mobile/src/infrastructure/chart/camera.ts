import { calculateBounds, CHART_BOUNDS } from '@chakara/domain/geo/bounds'
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@chakara/domain/geo/greatCircle'
import type { Position } from '@chakara/domain/geo/position'

export type ChartCamera = { centre: Position; zoom: number }

/** In density-independent pixels. The insets are the heights that controls and sheets cover. */
export type ChartViewport = { width: number; height: number; topInset: number; bottomInset: number }

export const MIN_ZOOM = 4
export const MAX_ZOOM = 13

const MAX_FITTED_ZOOM = 9
const FIT_PADDING_DP = 36
const MIN_FIT_SIZE_DP = 60

// MapLibre draws the world 512 dp wide at zoom 0.
const WORLD_WIDTH_DP = 512

function getLonDegreesPerDp(zoom: number): number {
  return 360 / (WORLD_WIDTH_DP * 2 ** zoom)
}

function getLatDegreesPerDp(lat: number, zoom: number): number {
  return getLonDegreesPerDp(zoom) * Math.cos(lat * RADIANS_PER_DEGREE)
}

export function getKmPerDp({ centre, zoom }: ChartCamera): number {
  return getLatDegreesPerDp(centre.lat, zoom) * RADIANS_PER_DEGREE * EARTH_RADIUS_KM
}

/** Returns the position that is drawn `distanceDp` from `origin` in the direction `bearingDeg`. */
export function offsetOnScreen(origin: Position, bearingDeg: number, distanceDp: number, zoom: number): Position {
  const bearing = bearingDeg * RADIANS_PER_DEGREE

  return {
    lat: origin.lat + Math.cos(bearing) * distanceDp * getLatDegreesPerDp(origin.lat, zoom),
    lon: origin.lon + Math.sin(bearing) * distanceDp * getLonDegreesPerDp(zoom)
  }
}

/** Returns opposite corners of the square that extends about `marginKm` to each side of `position`. */
export function padPosition({ lat, lon }: Position, marginKm: number): Position[] {
  const marginDeg = marginKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE

  return [
    { lat: lat - marginDeg, lon: lon - marginDeg },
    { lat: lat + marginDeg, lon: lon + marginDeg }
  ]
}

/** On iOS a camera outside `CHART_BOUNDS` refuses every gesture. */
function clampToChart({ lat, lon }: Position): Position {
  const [west, south, east, north] = CHART_BOUNDS

  return { lat: Math.min(Math.max(lat, south), north), lon: Math.min(Math.max(lon, west), east) }
}

/** Returns the camera that shows all `positions`, which must not be empty. */
export function fitCamera(
  positions: readonly Position[],
  viewport: ChartViewport,
  maxZoom: number = MAX_FITTED_ZOOM
): ChartCamera {
  const { width, height, topInset, bottomInset } = viewport
  const [west, south, east, north] = calculateBounds(positions)
  const midpoint = { lat: (south + north) / 2, lon: (west + east) / 2 }
  const availableWidth = Math.max(MIN_FIT_SIZE_DP, width - 2 * FIT_PADDING_DP)
  const availableHeight = Math.max(MIN_FIT_SIZE_DP, height - topInset - bottomInset - 2 * FIT_PADDING_DP)
  const widthZoom = Math.log2((availableWidth * getLonDegreesPerDp(0)) / (east - west))
  const heightZoom = Math.log2((availableHeight * getLatDegreesPerDp(midpoint.lat, 0)) / (north - south))
  const zoom = Math.max(MIN_ZOOM, Math.min(widthZoom, heightZoom, maxZoom))

  return { centre: clampToChart(offsetOnScreen(midpoint, 180, (bottomInset - topInset) / 2, zoom)), zoom }
}
