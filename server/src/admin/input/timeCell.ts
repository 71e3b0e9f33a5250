import { timestampSchema } from '@chakara/domain/validation/primitives'
import { z } from 'zod'

import { OperatorError } from '../../OperatorError'
import type { CsvRow } from './csvTable'

const MONTH_NAMES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC']
const ZONE_OFFSETS: Record<string, string> = { IST: '+05:30', UTC: 'Z' }

const DATE_TIME_PATTERN =
  /^(?<date>.{6,20}?)[T, ]+(?<hour>\d\d?):(?<minute>\d\d)(:(?<second>\d\d)(\.\d+)?)? ?(?<meridiem>AM|PM)? ?(?<zone>\S+)?$/

type DateOrder = 'dayFirst' | 'monthFirst'

/** The UTC time that `text` denotes in each date order, or `undefined` when it is invalid in that order. */
type TimeCandidates = { text: string } & Record<DateOrder, string | undefined>

function padToTwoDigits(value: string | number): string {
  return String(value).padStart(2, '0')
}

function splitDate(text: string, order: DateOrder): [year: string, month: string | number, day: string] {
  const [first = '', second = '', ...remainingParts] = text.split(/[-/., ]+/)
  const third = remainingParts.join(' ')
  if (/^\d{4}$/.test(first)) return [first, second, third]

  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first]
  const monthIndex = MONTH_NAMES.indexOf(month.slice(0, 3))

  // Spreadsheets write a two-digit year after a month name, as in 07-Oct-26.
  return monthIndex >= 0 ? [third.padStart(4, '20'), monthIndex + 1, day] : [third, month, day]
}

function parseTime(text: string, order: DateOrder): string | undefined {
  const groups = DATE_TIME_PATTERN.exec(text.toUpperCase())?.groups ?? {}
  const { date = '', hour = '', minute, second = '00', meridiem, zone = 'IST' } = groups
  if (meridiem && Number(hour) > 12) return undefined

  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'PM' ? 12 : 0) : hour
  const offset = ZONE_OFFSETS[zone] ?? zone.replace(/^([-+]\d\d)(\d\d)$/, '$1:$2')
  const isoDate = splitDate(date, order).map(padToTwoDigits).join('-')

  return timestampSchema.safeParse(`${isoDate}T${padToTwoDigits(hourOfDay)}:${minute}:${second}${offset}`).data
}

/** A date with a time of day. A time without a zone is IST. */
export const timeCellSchema = z
  .string()
  .transform((text): TimeCandidates => ({
    text,
    dayFirst: parseTime(text, 'dayFirst'),
    monthFirst: parseTime(text, 'monthFirst')
  }))
  .refine(time => time.dayFirst ?? time.monthFirst, 'must be a date and time such as 2026-10-07 02:19')

/** Returns the order in which every row is valid. A date such as 25/10/2026 determines it for the whole table. */
export function detectDateOrder(rows: CsvRow<{ time: TimeCandidates }>[]): DateOrder {
  const isDayFirst = rows.every(row => row.values.time.dayFirst)
  const isMonthFirst = rows.every(row => row.values.time.monthFirst)
  const orderDependentRow = rows.find(({ values: { time } }) => time.dayFirst !== time.monthFirst)
  if (orderDependentRow && isDayFirst === isMonthFirst) {
    const { location, values } = orderDependentRow
    throw new OperatorError(
      `${location}: the order of day and month in time "${values.time.text}" is ambiguous; write dates as YYYY-MM-DD`
    )
  }

  return isDayFirst ? 'dayFirst' : 'monthFirst'
}
