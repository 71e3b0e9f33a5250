import type { Position } from './position'

export const EARTH_RADIUS_KM = 6371
export const RADIANS_PER_DEGREE = Math.PI / 180

/** Haversine distance. */
export function calculateDistanceKm(origin: Position, destination: Position): number {
  const latitudeTerm = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2
  const longitudeTerm = Math.sin(((destination.lon - origin.lon) * RADIANS_PER_DEGREE) / 2) ** 2
  const cosineProduct = Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE)

  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm)))
}

/** Initial true bearing, from 0 up to but excluding 360. */
export function calculateBearingDeg(origin: Position, destination: Position): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE
  const destinationLat = destination.lat * RADIANS_PER_DEGREE
  const lonDelta = (destination.lon - origin.lon) * RADIANS_PER_DEGREE
  const east = Math.sin(lonDelta) * Math.cos(destinationLat)
  const north =
    Math.cos(originLat) * Math.sin(destinationLat) - Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lonDelta)

  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
}

export type WithDistance<Item> = Item & { distanceKm: number }

/** Returns copies of `items` with their distance from `origin`, nearest first. */
export function sortByDistance<Item extends Position>(items: readonly Item[], origin: Position): WithDistance<Item>[] {
  return items
    .map(item => ({ ...item, distanceKm: calculateDistanceKm(origin, item) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
}
