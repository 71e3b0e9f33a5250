import { vi } from 'vitest'

import { buildSampleHourlyForecasts } from '../../../../dev/standIns/sampleForecastProvider'
import { startTestServer, TEST_TIME } from '../../__tests__/support/testServer'

export const TEST_CELL = { lat: 9.95, lon: 76.05 }

export function buildProviderForecast(overrides = {}) {
  const hourly = buildSampleHourlyForecasts(TEST_CELL, TEST_TIME)

  return { source: 'Test provider', hourly, expiresAt: null, isPartial: false, ...overrides }
}

/** Starts the app with a mock provider and signs one user in. */
export async function startWeatherServer(database, forecastOverrides) {
  const fetchForecast = vi.fn().mockResolvedValue(buildProviderForecast(forecastOverrides))
  const server = await startTestServer(database, { forecastProvider: { fetchForecast } })
  const user = await server.signInTestUser()

  return { ...server, fetchForecast, getWeather: (query = TEST_CELL) => user.api.get('/weather').query(query) }
}
