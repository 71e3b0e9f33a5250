// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW'
] as const
export type CompassPoint = (typeof COMPASS_POINTS)[number]

const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length

/** `directionDeg` is from 0 to 360. */
export function getCompassPoint(directionDeg: number): CompassPoint {
  // Directions from 348.75° round to index 16, which is north again.
  return COMPASS_POINTS[Math.round(directionDeg / DEGREES_PER_POINT)] ?? 'N'
}

/** Returns three digits and the degree sign, from "000°" to "359°". */
export function formatBearing(bearingDeg: number): string {
  return `${String(Math.round(bearingDeg) % 360).padStart(3, '0')}°`
}

/** Converts the "from" direction of wind or waves to the direction of movement, in which arrows point. */
export function reverseDirection(directionDeg: number): number {
  return (directionDeg + 180) % 360
}
