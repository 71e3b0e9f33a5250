import { describe, expect, it } from 'vitest'

import { buildDailyForecasts } from '../dailyForecast'

const nullConditions = {
  windSpeedMps: null,
  windDirDeg: null,
  gustSpeedMps: null,
  precipitationMm: null,
  pressureHpa: null,
  symbol: null,
  waveHeightM: null
}

/** Each argument is one hour of 8 January 2027 IST. */
function buildDay(...hours) {
  return buildDailyForecasts(
    hours.map((hour, index) => ({ ...nullConditions, time: `2027-01-08T0${index}:00:00.000Z`, ...hour }))
  )[0]
}

describe('buildDailyForecasts', () => {
  it('starts a new day at midnight IST', () => {
    const days = buildDailyForecasts([
      { ...nullConditions, time: '2027-01-08T18:00:00.000Z', windSpeedMps: 5 },
      { ...nullConditions, time: '2027-01-08T19:00:00.000Z', windSpeedMps: 12 }
    ])

    expect(days).toMatchObject([
      { date: '2027-01-08', windSpeedMps: 5 },
      { date: '2027-01-09', windSpeedMps: 12 }
    ])
  })

  it('takes the speed and direction of the windiest hour', () => {
    const day = buildDay(
      { windSpeedMps: 4, windDirDeg: 90 },
      { windSpeedMps: 10.8, windDirDeg: 270 },
      { windSpeedMps: 6, windDirDeg: 180 }
    )

    expect(day).toMatchObject({ windSpeedMps: 10.8, windDirDeg: 270 })
  })

  it.each([
    ['gustSpeedMps', [9, 15.2, 11], 15.2],
    ['waveHeightM', [1.2, null, 2.1], 2.1],
    ['pressureHpa', [1010, 1004, null], 1004],
    ['precipitationMm', [0.1, null, 0.2], 0.3],
    ['precipitationMm', [0, 0], 0],
    ['symbol', ['rain', 'thunderstorm', null, 'clear'], 'thunderstorm']
  ])('aggregates %s %j to %j', (field, values, expected) => {
    expect(buildDay(...values.map(value => ({ [field]: value })))[field]).toBe(expected)
  })

  it('returns null for a field that is null in every hour', () => {
    expect(buildDay({}, {})).toEqual({ date: '2027-01-08', ...nullConditions })
  })

  it('returns no direction when no hour has a wind speed', () => {
    expect(buildDay({ windDirDeg: 90 }).windDirDeg).toBeNull()
  })

  it('returns no days for no hours', () => {
    expect(buildDailyForecasts([])).toEqual([])
  })
})
