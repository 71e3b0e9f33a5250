import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'

import { createI18n } from '../i18n'
import { createTimeFormat } from '../timeFormat'

/** A Friday. */
const CURRENT_TIME = Date.parse('2027-01-08T09:30:00+05:30')

const format = createTimeFormat(createI18n().t)

describe('createTimeFormat', () => {
  it('shows IST on a phone that is set to UTC', () => {
    expect(format.formatDateTime('2027-01-08T22:00:00Z')).toBe('9 Jan, 03:30')
  })

  it.each([
    ['2027-01-07T23:59:00+05:30', 'Yesterday'],
    ['2027-01-08T00:00:00+05:30', 'Today'],
    ['2027-01-09T00:00:00+05:30', 'Tomorrow'],
    ['2027-01-10T00:00:00+05:30', 'Sun 10 Jan'],
    ['2026-12-31T23:59:00+05:30', '31 Dec 2026']
  ])('formats the date of %s as "%s"', (timestamp, expected) => {
    expect(format.formatRelativeDate(timestamp, CURRENT_TIME)).toBe(expected)
  })

  it.each([
    ['2027-01-09T04:40:00+05:30', 'Tomorrow, 04:40'],
    ['2027-01-10T04:40:00+05:30', '10 Jan, 04:40'],
    ['2026-01-08T04:40:00+05:30', '8 Jan 2026, 04:40']
  ])('formats the date and time of %s as "%s"', (timestamp, expected) => {
    expect(format.formatRelativeDateTime(timestamp, CURRENT_TIME)).toBe(expected)
  })

  it.each([
    ['2027-01-07T23:30:00+05:30', '7 Jan, 23:30'],
    ['2027-01-08T23:30:00+05:30', '23:30'],
    ['2027-01-14T23:30:00+05:30', 'Thu 23:30'],
    ['2027-01-15T23:30:00+05:30', '15 Jan, 23:30']
  ])('formats %s compactly as "%s"', (timestamp, expected) => {
    expect(format.formatCompactTime(timestamp, CURRENT_TIME)).toBe(expected)
  })

  it.each([
    ['just now', MINUTE_MS - 1],
    ['59 min ago', HOUR_MS - 1],
    ['1 hour ago', HOUR_MS],
    ['47 hours ago', 2 * DAY_MS - 1],
    ['2 days ago', 2 * DAY_MS]
  ])('says "%s" at an age of %d ms', (expected, ageMs) => {
    expect(format.formatAge(CURRENT_TIME - ageMs, CURRENT_TIME)).toBe(expected)
  })

  it("shows the time instead of an age when the phone's clock is a day behind", () => {
    expect(format.formatAge(CURRENT_TIME, CURRENT_TIME - DAY_MS)).toBe('8 Jan, 09:30')
  })

  it.each([
    ['0 min', -MINUTE_MS],
    ['1 h 00 min', HOUR_MS - 1],
    ['1 day 0 h', DAY_MS - 1],
    ['2 days 3 h', 51 * HOUR_MS]
  ])('says "%s" for a duration of %d ms', (expected, durationMs) => {
    expect(format.formatDuration(durationMs)).toBe(expected)
  })
})
