import type { Position } from './position'

const MILLIMINUTES_PER_DEGREE = 60_000

function formatAngle(value: number, degreeDigitCount: number, positiveLetter: string, negativeLetter: string): string {
  // Rounding before the split carries 59.9996 minutes into the next degree.
  const milliminutes = Math.round(Math.abs(value) * MILLIMINUTES_PER_DEGREE)
  const degrees = Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE)
  const minutes = (milliminutes % MILLIMINUTES_PER_DEGREE) / 1000
  const letter = value < 0 && milliminutes > 0 ? negativeLetter : positiveLetter

  return `${String(degrees).padStart(degreeDigitCount, '0')}° ${minutes.toFixed(3).padStart(6, '0')}′ ${letter}`
}

/** Returns degrees and decimal minutes, such as "09° 17.000′ N". */
export function formatLatitude(lat: number): string {
  return formatAngle(lat, 2, 'N', 'S')
}

/** Returns degrees and decimal minutes, such as "079° 18.000′ E". */
export function formatLongitude(lon: number): string {
  return formatAngle(lon, 3, 'E', 'W')
}

/** No-break spaces let the text wrap only between the latitude and the longitude. */
export function formatPosition({ lat, lon }: Position): string {
  return [formatLatitude(lat), formatLongitude(lon)].map(text => text.replaceAll(' ', '\u00A0')).join('  ')
}
