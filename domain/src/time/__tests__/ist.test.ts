import { describe, expect, it } from 'vitest'

import { addDays, countIstDaysBetween, formatIstTime, getIstDate, getIstDayEnd, toIsoString } from '../ist'

describe('IST', () => {
  it('converts 22:00 UTC to 03:30 on the next day', () => {
    expect(getIstDate('2027-01-08T22:00:00Z')).toBe('2027-01-09')
    expect(formatIstTime('2027-01-08T22:00:00Z')).toBe('03:30')
  })

  it('ends a day at 18:29:59.999 UTC', () => {
    expect(toIsoString(getIstDayEnd('2027-01-08'))).toBe('2027-01-08T18:29:59.999Z')
  })

  it('adds days across the end of a year', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02')
  })

  it('counts one day across IST midnight', () => {
    expect(countIstDaysBetween('2027-01-08T18:29:00Z', '2027-01-08T18:31:00Z')).toBe(1)
  })
})
