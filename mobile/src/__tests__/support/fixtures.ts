import { randomUUID } from 'node:crypto'

import { HOUR_MS } from '@chakara/domain/time/durations'
import { toIsoString } from '@chakara/domain/time/ist'
import { buildDailyForecasts } from '@chakara/domain/weather/dailyForecast'

import { buildSampleHourlyForecasts } from '../../../../dev/standIns/sampleForecastProvider'

/** 09:30 IST on Friday 8 January 2027. */
export const TEST_TIME = Date.parse('2027-01-08T04:00:00Z')
export const TEST_USER_ID = '11111111-1111-4111-8111-111111111111'
export const TEST_EMAIL = 'anto@example.com'
export const MUNAMBAM = { name: 'Munambam', lat: 10.182, lon: 76.172 }

export function buildProfile(overrides = {}) {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    userId: TEST_USER_ID,
    displayName: 'Anto',
    homeRegion: 'kerala',
    landingCentre: MUNAMBAM,
    units: 'km',
    recordKeeping: true,
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
    role: 'fisher',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides
  }
}

/** By default an active zone 29.8 km west of Munambam, valid until 23:59 IST on the day of `TEST_TIME`. */
export function buildAdvisory(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'pfz',
    region: 'kerala',
    // prettier-ignore
    geometry: { type: 'LineString', coordinates: [[75.9, 10.1], [75.9, 10.3]] },
    validFrom: '2027-01-07T10:30:00.000Z',
    validTo: '2027-01-08T18:29:59.999Z',
    status: 'published',
    title: 'Off Munambam',
    body: '',
    sourceAgency: 'INCOIS',
    depthM: null,
    currentSpeedKn: null,
    currentDirDeg: null,
    bloomSeverity: null,
    reason: null,
    landingCentreName: null,
    publishedBy: null,
    updatedAt: '2027-01-07T10:30:00.000Z',
    ...overrides
  }
}

/** `getHourOverrides` receives each hour of the sample forecast and returns the values to replace. */
export function buildForecast(position, fetchedAt, getHourOverrides = _hour => ({})) {
  const hourly = buildSampleHourlyForecasts(position, fetchedAt).map(hour => ({ ...hour, ...getHourOverrides(hour) }))

  return {
    ...position,
    source: 'Open-Meteo.com',
    fetchedAt: toIsoString(fetchedAt),
    expiresAt: toIsoString(fetchedAt + HOUR_MS),
    series: { hourly, daily: buildDailyForecasts(hourly) }
  }
}
