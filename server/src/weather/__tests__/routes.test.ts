import { HOUR_MS } from '@chakara/domain/time/durations'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { buildHourlyForecast } from '../openMeteoHour'
import { buildProviderForecast, startWeatherServer } from './weatherServer'

const database = setUpTestDatabase()

/** Returns 8 days, the longest series. Each variable is uniform random noise, from a fixed seed, in a monsoon range. */
function buildNoisyHours() {
  const createRange = (min, max) => fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map(value => value / 100)
  const valuesArbitrary = fc.record({
    wind_speed_10m: createRange(4, 13),
    wind_direction_10m: createRange(230, 300),
    wind_gusts_10m: createRange(8, 17),
    precipitation: createRange(0, 1),
    pressure_msl: createRange(1006, 1009),
    weather_code: fc.constantFrom(2, 3, 61),
    temperature_2m: createRange(27, 29),
    wave_height: createRange(1.5, 2),
    wave_period: createRange(7, 8),
    wave_direction: createRange(245, 255),
    swell_wave_height: createRange(1, 1.25),
    sea_surface_temperature: createRange(28, 28.25),
    ocean_current_velocity: createRange(0.25, 0.5),
    ocean_current_direction: createRange(140, 170)
  })

  return fc
    .sample(valuesArbitrary, { seed: 1, numRuns: 8 * 24 })
    .map((values, index) => buildHourlyForecast(TEST_TIME + index * HOUR_MS, values, values))
}

describe('GET /weather', () => {
  it('returns the hours of the provider for the position rounded to 2 decimals', async () => {
    const { getWeather } = await startWeatherServer(database)

    const { body } = await getWeather({ lat: 9.9549, lon: 76.0451 }).expect(200)

    expect(body).toMatchObject({
      lat: 9.95,
      lon: 76.05,
      source: 'Test provider',
      fetchedAt: '2027-01-08T04:00:00.000Z',
      series: { hourly: buildProviderForecast().hourly }
    })
  })

  it('passes only the rounded position to the provider', async () => {
    const { getWeather, fetchForecast } = await startWeatherServer(database)

    await getWeather({ lat: -89.999, lon: -179.999 }).expect(200)

    expect(fetchForecast.mock.calls).toEqual([[{ lat: -90, lon: -180 }]])
  })

  it('returns one daily row per IST day', async () => {
    const { getWeather } = await startWeatherServer(database)

    const { daily } = (await getWeather()).body.series

    expect([daily.length, daily[0].date, daily.at(-1).date]).toEqual([7, '2027-01-08', '2027-01-14'])
  })

  it.each([
    ['lon=76', 'lat'],
    ['lat=&lon=76', 'lat'],
    ['lat=90.1&lon=76', 'lat'],
    ['lat=9&lat=10&lon=76', 'lat'],
    ['lat=9&lon=east', 'lon'],
    ['lat=9&lon=1e999', 'lon']
  ])('rejects the query %s and names %s', async (query, field) => {
    const { getWeather } = await startWeatherServer(database)

    const response = await getWeather(query).expect(400)

    expect(response.body.error.message).toContain(`${field}: `)
  })

  it('responds 304 to the ETag of the current forecast', async () => {
    const { getWeather } = await startWeatherServer(database)
    const { headers } = await getWeather()

    expect((await getWeather().set('If-None-Match', headers.etag)).status).toBe(304)
  })

  it('responds 200 to the ETag of a replaced forecast', async () => {
    const { getWeather, clock } = await startWeatherServer(database)
    const { headers } = await getWeather()
    clock.currentTime += HOUR_MS

    expect((await getWeather().set('If-None-Match', headers.etag)).status).toBe(200)
  })

  it('sends plain JSON to a client that does not accept gzip', async () => {
    const { getWeather } = await startWeatherServer(database)

    const response = await getWeather().set('Accept-Encoding', 'identity')

    expect(response.headers['content-encoding']).toBeUndefined()
    expect(response.body.series.hourly).toHaveLength(168)
  })

  it('sends at most 5 kB with gzip for a noisy series', async () => {
    const { getWeather } = await startWeatherServer(database, { hourly: buildNoisyHours() })

    const response = await getWeather().set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip')

    expect(Number(response.headers['content-length'])).toBeLessThanOrEqual(5000)
  })
})
