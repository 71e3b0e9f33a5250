import { describe, expect, it } from 'vitest'

import { HOUR_MS } from '../../time/durations'
import { toIsoString } from '../../time/ist'
import { assessSafety } from '../safetyStatus'

const currentTime = Date.parse('2027-01-08T04:00:00Z')

function addHours(hourCount) {
  return currentTime + hourCount * HOUR_MS
}

/** `hours` maps an hour offset from `currentTime` to the values that replace calm conditions. */
function assessConditions({ hours = {}, advisories = [], forecastAgeHours = 0, advisoryAgeHours = 0 }) {
  const calmHour = { windSpeedMps: 4, waveHeightM: 1, symbol: 'clear' }
  const hourly = Array.from({ length: 48 }, (_, offset) => ({
    ...calmHour,
    time: toIsoString(addHours(offset)),
    ...hours[offset]
  }))
  const forecast = { fetchedAt: toIsoString(addHours(-forecastAgeHours)), series: { hourly } }

  return assessSafety({ forecast, advisories, advisoriesReceivedAt: addHours(-advisoryAgeHours) }, currentTime)
}

function buildAdvisory(type, startHour, endHour, fields = {}) {
  return {
    type,
    status: 'published',
    validFrom: toIsoString(addHours(startHour)),
    validTo: toIsoString(addHours(endHour)),
    ...fields
  }
}

describe('assessSafety', () => {
  it.each([
    [{ windSpeedMps: 10.8 }, 'strongWind'],
    [{ windSpeedMps: 10.79 }, 'noWarnings'],
    [{ waveHeightM: 3 }, 'highWaves'],
    [{ waveHeightM: 2 }, 'roughSea'],
    [{ waveHeightM: 1.99 }, 'noWarnings'],
    [{ symbol: 'thunderstorm' }, 'thunderstorm'],
    [{ waveHeightM: null }, 'wavesMissing'],
    [{ windSpeedMps: null }, 'noData']
  ])('assesses an hour with %j as %s', (conditions, expectedKind) => {
    expect(assessConditions({ hours: { 5: conditions } }).kind).toBe(expectedKind)
  })

  it.each([
    [24, 'strongWind'],
    [25, 'noWarnings']
  ])('assesses strong wind in %i hours as %s', (offset, expectedKind) => {
    expect(assessConditions({ hours: { [offset]: { windSpeedMps: 12 } } }).kind).toBe(expectedKind)
  })

  it.each([
    [-2, 2, 'warning'],
    [24, 30, 'warning'],
    [25, 30, 'noWarnings'],
    [-5, -1, 'noWarnings']
  ])('assesses a warning from hour %i to hour %i as %s', (startHour, endHour, expectedKind) => {
    expect(assessConditions({ advisories: [buildAdvisory('warning', startHour, endHour)] }).kind).toBe(expectedKind)
  })

  it('ranks a warning above high waves', () => {
    const status = assessConditions({ hours: { 0: { waveHeightM: 4 } }, advisories: [buildAdvisory('warning', 3, 9)] })

    expect(status.kind).toBe('warning')
  })

  it('ranks high waves above earlier strong wind', () => {
    expect(assessConditions({ hours: { 1: { windSpeedMps: 12 }, 9: { waveHeightM: 3.2 } } }).kind).toBe('highWaves')
  })

  it('ranks a thunderstorm above later strong wind', () => {
    const status = assessConditions({ hours: { 1: { symbol: 'thunderstorm' }, 9: { windSpeedMps: 12 } } })

    expect(status.kind).toBe('thunderstorm')
  })

  it.each([
    ['high', 'highBloom'],
    ['moderate', 'noWarnings']
  ])('assesses a %s bloom as %s', (bloomSeverity, expectedKind) => {
    expect(assessConditions({ advisories: [buildAdvisory('bloom', -1, 9, { bloomSeverity })] }).kind).toBe(expectedKind)
  })

  it('reports the end and the peak of wind that continues past 24 hours', () => {
    const status = assessConditions({ hours: { 24: { windSpeedMps: 11 }, 25: { windSpeedMps: 20 } } })

    expect(status).toMatchObject({ startTime: addHours(24), endTime: addHours(26), maxWindSpeedMps: 20 })
  })

  it.each(['forecastAgeHours', 'advisoryAgeHours'])('returns tooOld when %s is 25', ageName => {
    expect(assessConditions({ [ageName]: 25 })).toEqual({ kind: 'tooOld', updatedAt: addHours(-25) })
  })

  it('returns tooOld when the advisories were received 3 days in the future', () => {
    expect(assessConditions({ advisoryAgeHours: -72 }).kind).toBe('tooOld')
  })

  it('reports an active warning when the clock is 3 days behind fetchedAt', () => {
    const status = assessConditions({ forecastAgeHours: -72, advisories: [buildAdvisory('warning', 70, 80)] })

    expect(status.kind).toBe('warning')
  })

  it('reports a hazard from an old forecast', () => {
    expect(assessConditions({ forecastAgeHours: 72, hours: { 3: { windSpeedMps: 14 } } }).kind).toBe('strongWind')
  })

  it('returns noData without a forecast', () => {
    const status = assessSafety({ forecast: null, advisories: [], advisoriesReceivedAt: currentTime }, currentTime)

    expect(status.kind).toBe('noData')
  })
})
