import { SECOND_MS } from '@chakara/domain/time/durations'
import { describe, expect, it } from 'vitest'

import { buildOpenMeteoBody, startOpenMeteoServer } from '../../__tests__/support/openMeteoServer'
import { createLogger } from '../../logger'
import { createOpenMeteoProvider } from '../openMeteoProvider'

async function startProvider(responses = {}) {
  const openMeteo = await startOpenMeteoServer()
  Object.assign(openMeteo.responses, responses)
  const clock = { currentTime: Date.parse('2027-01-08T04:00:00Z') }
  const provider = createOpenMeteoProvider({
    weatherApiUrl: openMeteo.weatherApiUrl,
    marineApiUrl: openMeteo.marineApiUrl,
    apiKey: 'test-api-key',
    getCurrentTime: () => clock.currentTime,
    logger: createLogger('silent')
  })

  return { openMeteo, clock, fetchForecast: () => provider.fetchForecast({ lat: 9.95, lon: 76.05 }) }
}

describe('Open-Meteo request', () => {
  it.each(['forecast', 'marine'])('asks the %s API for a sea cell in m/s and UTC', async endpoint => {
    const { openMeteo, fetchForecast } = await startProvider()

    await fetchForecast()

    expect(openMeteo.queries[endpoint]).toMatchObject([
      {
        latitude: '9.95',
        longitude: '76.05',
        cell_selection: 'sea',
        wind_speed_unit: 'ms',
        timezone: 'GMT',
        apikey: 'test-api-key'
      }
    ])
  })

  it.each([
    ['00:00', '2027-01-14T18:00'],
    ['05:29', '2027-01-14T18:00'],
    ['22:59', '2027-01-14T18:00'],
    ['23:01', '2027-01-15T18:00']
  ])('covers 7 whole IST days until its expiry when sent at %s IST', async (timeOfDay, expectedEndHour) => {
    const { openMeteo, clock, fetchForecast } = await startProvider()
    clock.currentTime = Date.parse(`2027-01-08T${timeOfDay}+05:30`)

    await fetchForecast()

    expect(openMeteo.queries.forecast[0]).toMatchObject({ start_hour: '2027-01-07T19:00', end_hour: expectedEndHour })
  })
})

describe('Open-Meteo response', () => {
  it('joins the marine hours by time', async () => {
    const { fetchForecast } = await startProvider({
      forecast: { body: buildOpenMeteoBody({ wind_speed_10m: ['m/s', 4, 5] }, { firstTime: '2027-01-08T04:00' }) },
      marine: { body: buildOpenMeteoBody({ wave_height: ['m', 1.5, 1.6] }, { firstTime: '2027-01-08T05:00' }) }
    })

    expect((await fetchForecast()).hourly).toMatchObject([
      { time: '2027-01-08T04:00:00.000Z', windSpeedMps: 4, waveHeightM: null },
      { time: '2027-01-08T05:00:00.000Z', windSpeedMps: 5, waveHeightM: 1.5 }
    ])
  })

  it('keeps past hours', async () => {
    const body = buildOpenMeteoBody({ wind_speed_10m: ['m/s', 4] }, { firstTime: '2026-06-01T00:00' })
    const { fetchForecast } = await startProvider({ forecast: { body } })

    expect((await fetchForecast()).hourly).toMatchObject([{ time: '2026-06-01T00:00:00.000Z' }])
  })

  it.each([
    [{ Expires: 'Fri, 08 Jan 2027 04:30:00 GMT' }, Date.parse('2027-01-08T04:30:00Z')],
    [{ Expires: 'never' }, null],
    [{}, null]
  ])('reads expiresAt from the headers %j', async (headers, expiresAt) => {
    const { openMeteo, fetchForecast } = await startProvider()
    openMeteo.responses.forecast.headers = headers

    expect(await fetchForecast()).toMatchObject({ expiresAt, isPartial: false })
  })

  it('returns the wind as a partial forecast when only the marine API fails', async () => {
    const { fetchForecast } = await startProvider({ marine: { status: 502 } })

    expect(await fetchForecast()).toMatchObject({
      isPartial: true,
      hourly: [{ windSpeedMps: 6.25, waveHeightM: null }]
    })
  })
})

describe('Open-Meteo failure', () => {
  it.each([
    ['status 400', { status: 400, body: { error: true, reason: 'Invalid latitude 9.95' } }],
    ['status 500', { status: 500 }],
    ['status 302', { status: 302, headers: { Location: '/v1/marine' } }],
    ['malformed response body', { body: '{"latitude":9.95,' }],
    ['malformed response body', { body: { latitude: 9.95 } }],
    ['no response within 5000 ms', null]
  ])('reports "%s" without the query string or the body', async (expectedReason, forecast) => {
    const { openMeteo, fetchForecast } = await startProvider({ forecast })

    await expect(fetchForecast()).rejects.toMatchObject({
      message: `GET ${new URL(openMeteo.weatherApiUrl).host}/v1/forecast: ${expectedReason}`
    })
  })

  it('reports a refused connection', async () => {
    const { openMeteo, fetchForecast } = await startProvider()
    openMeteo.stopServer()

    await expect(fetchForecast()).rejects.toThrow('ECONNREFUSED')
  })

  it.each([{ temperature_2m: ['°C', 28] }, { wind_speed_10m: ['m/s', null] }, { wind_speed_10m: ['m/s'] }])(
    'rejects the variables %j, which have no usable wind',
    async variables => {
      const { fetchForecast } = await startProvider({ forecast: { body: buildOpenMeteoBody(variables) } })

      await expect(fetchForecast()).rejects.toThrow('no wind_speed_10m value')
    }
  )

  it.each([
    ['120', 120],
    ['Fri, 08 Jan 2027 04:10:00 GMT', 600],
    ['999999999', 86_400],
    ['soon', undefined]
  ])('reads Retry-After %j as %s seconds', async (retryAfter, retryAfterSeconds) => {
    const { fetchForecast } = await startProvider({ forecast: { status: 429, headers: { 'Retry-After': retryAfter } } })

    await expect(fetchForecast()).rejects.toMatchObject({ retryAfterSeconds })
  })

  it.each([
    [1, 119],
    [2, 120]
  ])('has sent %i requests %i s after Retry-After 120', async (expectedRequestCount, elapsedSeconds) => {
    const { openMeteo, clock, fetchForecast } = await startProvider({
      forecast: { status: 429, headers: { 'Retry-After': '120' } }
    })
    await expect(fetchForecast()).rejects.toThrow()
    clock.currentTime += elapsedSeconds * SECOND_MS

    await expect(fetchForecast()).rejects.toThrow()

    expect(openMeteo.queries.forecast).toHaveLength(expectedRequestCount)
  })
})
