import { convertToLatinDigits, type ParseResult } from '../numbers/decimalParsing'
import { roundToDecimals } from '../numbers/rounding'

export type AngleErrorCode = 'empty' | 'unreadable' | 'wrong_hemisphere' | 'minutes_out_of_range' | 'out_of_range'

type Axis = { positiveLetter: string; negativeLetter: string; maxDegrees: number }

const HEMISPHERE_PATTERN = /NORTH|SOUTH|EAST|WEST|[NSEW]/g
const UNIT_MARK_PATTERN = /[°º˚'′’‘`´"″”“:]/g
// Degrees, then optional minutes and seconds. Only the last component can have a fraction.
const COMPONENTS_PATTERN = /^[-+]? ?(\d+[ -]){0,2}\d+(\.\d*)?$/

// Six decimals resolve 0.00006 minutes, so minutes typed with three decimals format back unchanged.
const STORED_DECIMAL_COUNT = 6

function parseAngle(input: string, axis: Axis): ParseResult<AngleErrorCode> {
  const text = convertToLatinDigits(input).trim().toUpperCase().replace('−', '-').replace(',', '.')
  if (text === '') return { error: 'empty' }

  const hemispheres = text.match(HEMISPHERE_PATTERN) ?? []
  const letter = hemispheres[0]?.charAt(0)
  const components = text.replace(HEMISPHERE_PATTERN, ' ').replace(UNIT_MARK_PATTERN, ' ').replace(/\s+/g, ' ').trim()
  const hasMinusSign = components.startsWith('-')
  if (!COMPONENTS_PATTERN.test(components) || hemispheres.length > 1) return { error: 'unreadable' }
  if (letter && hasMinusSign) return { error: 'unreadable' }
  if (letter && letter !== axis.positiveLetter && letter !== axis.negativeLetter) return { error: 'wrong_hemisphere' }

  const [degrees = 0, minutes = 0, seconds = 0] = (components.match(/[\d.]+/g) ?? []).map(Number)
  if (minutes >= 60 || seconds >= 60) return { error: 'minutes_out_of_range' }

  const magnitude = degrees + minutes / 60 + seconds / 3600
  if (magnitude > axis.maxDegrees) return { error: 'out_of_range' }

  const isNegative = hasMinusSign || letter === axis.negativeLetter

  return { value: roundToDecimals(isNegative ? -magnitude : magnitude, STORED_DECIMAL_COUNT) }
}

/** Accepts decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseLatitude(input: string): ParseResult<AngleErrorCode> {
  return parseAngle(input, { positiveLetter: 'N', negativeLetter: 'S', maxDegrees: 90 })
}

/** Accepts the same formats as `parseLatitude`. */
export function parseLongitude(input: string): ParseResult<AngleErrorCode> {
  return parseAngle(input, { positiveLetter: 'E', negativeLetter: 'W', maxDegrees: 180 })
}
