import { describe, expect, it } from 'vitest'

import { HOUR_MS } from '../../time/durations'
import { toIsoString } from '../../time/ist'
import { listRemainingDays } from '../forecastDays'

const MIDNIGHT = Date.parse('2027-01-08T00:00:00+05:30')

/** The row at index 0 is 00:30 IST on 8 January. */
function buildHours(hourCount, getOverrides = _index => ({})) {
  return Array.from({ length: hourCount }, (_, index) => ({
    time: toIsoString(MIDNIGHT + (index + 0.5) * HOUR_MS),
    windSpeedMps: 4,
    waveHeightM: 1,
    ...getOverrides(index)
  }))
}

function listMissingHourCounts(hours, currentTime = MIDNIGHT) {
  return listRemainingDays(hours, currentTime).map(day => day.missingHourCount)
}

describe('listRemainingDays', () => {
  it("excludes a past squall from today's wind", () => {
    const hours = buildHours(24, index => index === 3 && { windSpeedMps: 15 })

    expect(listRemainingDays(hours, MIDNIGHT + 9 * HOUR_MS)[0].windSpeedMps).toBe(4)
  })

  it('has no row for yesterday just after midnight', () => {
    const days = listRemainingDays(buildHours(48), MIDNIGHT + 24.1 * HOUR_MS)

    expect(days.map(day => day.date)).toEqual(['2027-01-09'])
  })

  it('lists the last hour of today and 7 whole days of a late fetch', () => {
    const days = listRemainingDays(buildHours(8 * 24), MIDNIGHT + 23.2 * HOUR_MS)

    expect(days.map(day => day.hours.length)).toEqual([1, 24, 24, 24, 24, 24, 24, 24])
  })

  it.each([0, 9, 9.5, 23.99])('does not count the %d past hours of today as missing', pastHourCount => {
    expect(listMissingHourCounts(buildHours(24), MIDNIGHT + pastHourCount * HOUR_MS)).toEqual([0])
  })

  it('counts the hours after the end of the series', () => {
    expect(listMissingHourCounts(buildHours(29))).toEqual([0, 19])
  })

  it.each(['windSpeedMps', 'waveHeightM'])('counts the hours without %s', field => {
    expect(listMissingHourCounts(buildHours(24, index => index >= 18 && { [field]: null }))).toEqual([6])
  })

  it('counts no hour when the whole day has no wave height', () => {
    expect(listMissingHourCounts(buildHours(24, () => ({ waveHeightM: null })))).toEqual([0])
  })
})
