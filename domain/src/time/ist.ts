import dayjs, { type Dayjs } from 'dayjs'
import utc from 'dayjs/plugin/utc.js'

import { DAY_MS, MINUTE_MS } from './durations'

dayjs.extend(utc)

/** An ISO 8601 time with a zone, or milliseconds since the Unix epoch. */
export type Timestamp = string | number

/** Returns milliseconds since the Unix epoch. Injected wherever a rule depends on the current time. */
export type Clock = () => number

export const IST_OFFSET_MINUTES = 330
const IST_OFFSET_MS = IST_OFFSET_MINUTES * MINUTE_MS

export function toEpochMs(timestamp: Timestamp): number {
  return typeof timestamp === 'number' ? timestamp : Date.parse(timestamp)
}

export function toIsoString(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString()
}

/**
 * Returns a value whose calendar fields are those of IST. It is for reading and formatting only: its epoch time is
 * shifted. UTC mode keeps the result independent of the device's time zone.
 */
export function toIstCalendar(timestamp: Timestamp): Dayjs {
  return dayjs.utc(toEpochMs(timestamp) + IST_OFFSET_MS)
}

/** Returns the IST calendar date as YYYY-MM-DD. */
export function getIstDate(timestamp: Timestamp): string {
  return toIsoString(toEpochMs(timestamp) + IST_OFFSET_MS).slice(0, 10)
}

/** Returns the IST time of day as HH:mm. */
export function formatIstTime(timestamp: Timestamp): string {
  return toIstCalendar(timestamp).format('HH:mm')
}

/** Returns the epoch time of 00:00 IST on `date` (YYYY-MM-DD). */
export function getIstDayStart(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) - IST_OFFSET_MS
}

/** Returns the epoch time of 23:59:59.999 IST on `date` (YYYY-MM-DD). */
export function getIstDayEnd(date: string): number {
  return getIstDayStart(date) + DAY_MS - 1
}

export function addDays(date: string, dayCount: number): string {
  return getIstDate(getIstDayStart(date) + dayCount * DAY_MS)
}

/** Counts IST midnights between the two times: 1 when `end` is on the next day, -1 when on the previous day. */
export function countIstDaysBetween(start: Timestamp, end: Timestamp): number {
  return (getIstDayStart(getIstDate(end)) - getIstDayStart(getIstDate(start))) / DAY_MS
}
