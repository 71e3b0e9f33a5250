import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { ForecastProviderError } from '../ForecastProvider'
import { startWeatherServer, TEST_CELL } from './weatherServer'

const database = setUpTestDatabase()
const otherCell = { lat: 10.2, lon: 75.9 }

describe('expiry', () => {
  it.each([
    ['no Expires', {}, '05:00'],
    ['Expires in 20 minutes', { expiresAt: TEST_TIME + 20 * MINUTE_MS }, '04:20'],
    ['Expires in 3 hours', { expiresAt: TEST_TIME + 3 * HOUR_MS }, '07:00'],
    ['Expires in the past', { expiresAt: TEST_TIME - 1 }, '05:00'],
    ['no marine data', { isPartial: true, expiresAt: TEST_TIME + HOUR_MS }, '04:05'],
    ['no marine data and Expires in 2 minutes', { isPartial: true, expiresAt: TEST_TIME + 2 * MINUTE_MS }, '04:02']
  ])('sets expiresAt of a 04:00 forecast with %s', async (_description, forecastOverrides, expectedTime) => {
    const { getWeather } = await startWeatherServer(database, forecastOverrides)

    expect((await getWeather()).body.expiresAt).toBe(`2027-01-08T${expectedTime}:00.000Z`)
  })

  it.each([
    [HOUR_MS - 1, '2027-01-08T04:00:00.000Z'],
    [HOUR_MS, '2027-01-08T05:00:00.000Z']
  ])('serves after %i ms the forecast fetched at %s', async (elapsedMs, expectedFetchedAt) => {
    const { getWeather, clock } = await startWeatherServer(database)
    await getWeather().expect(200)
    clock.currentTime += elapsedMs

    expect((await getWeather()).body.fetchedAt).toBe(expectedFetchedAt)
  })
})

describe('shared rows', () => {
  it('fetches once for 100 concurrent requests to one cell', async () => {
    const { getWeather, fetchForecast } = await startWeatherServer(database)

    await Promise.all(Array.from({ length: 100 }, () => getWeather().expect(200)))

    expect(fetchForecast).toHaveBeenCalledOnce()
  })

  it('fetches each of two concurrent cells', async () => {
    const { getWeather } = await startWeatherServer(database)

    const responses = await Promise.all([getWeather(TEST_CELL), getWeather(otherCell)])

    expect(responses.map(response => response.body)).toMatchObject([TEST_CELL, otherCell])
  })

  it('serves the row that another server instance stored', async () => {
    await (await startWeatherServer(database)).getWeather().expect(200)
    const secondServer = await startWeatherServer(database)

    await secondServer.getWeather().expect(200)

    expect(secondServer.fetchForecast).not.toHaveBeenCalled()
  })
})

describe('provider failure', () => {
  it('serves the expired row with its original times', async () => {
    const { getWeather, fetchForecast, clock } = await startWeatherServer(database)
    const { body: storedForecast } = await getWeather().expect(200)
    clock.currentTime += 3 * DAY_MS
    fetchForecast.mockRejectedValue(new ForecastProviderError('status 500'))

    expect((await getWeather()).body).toEqual(storedForecast)
  })

  it('responds 503 with the Retry-After of the provider when no row exists', async () => {
    const { getWeather, fetchForecast } = await startWeatherServer(database)
    fetchForecast.mockRejectedValue(new ForecastProviderError('status 429', 120))

    const response = await getWeather().expect(503).expect('Retry-After', '120')

    expect(response.body.error.code).toBe('forecast_unavailable')
  })

  it('fetches again after 60 failures, which do not count as misses', async () => {
    const { getWeather, fetchForecast } = await startWeatherServer(database)
    for (let index = 0; index < 60; index++) {
      fetchForecast.mockRejectedValueOnce(new ForecastProviderError('status 500'))
      await getWeather().expect(503)
    }

    expect((await getWeather()).status).toBe(200)
  })
})

describe('limit of 60 misses an hour', () => {
  async function startAtMissLimit() {
    const server = await startWeatherServer(database)
    await server.getWeather({ lat: 15, lon: 73 }).expect(200)
    await database.pool.query("UPDATE rate_limits SET points = 59 WHERE starts_with(key, 'too_many_forecasts')")
    await server.getWeather(TEST_CELL).expect(200)

    return server
  }

  it('responds 429 for a cell without a row', async () => {
    const { getWeather } = await startAtMissLimit()

    const response = await getWeather(otherCell).expect(429)

    expect(response.body.error.code).toBe('too_many_forecasts')
  })

  it('serves an expired row instead of fetching', async () => {
    const { getWeather, clock } = await startAtMissLimit()
    clock.currentTime += HOUR_MS

    expect((await getWeather(TEST_CELL)).body.fetchedAt).toBe('2027-01-08T04:00:00.000Z')
  })

  it('does not apply to a concurrent request of another user', async () => {
    const { getWeather, signInTestUser } = await startAtMissLimit()
    const otherUser = await signInTestUser()

    const [, otherResponse] = await Promise.all([getWeather(otherCell), otherUser.api.get('/weather').query(otherCell)])

    expect(otherResponse.status).toBe(200)
  })
})
