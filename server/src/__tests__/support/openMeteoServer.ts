import { once } from 'node:events'

import express from 'express'
import { onTestFinished } from 'vitest'

/** `variables` maps a variable name to `[unit, ...hourlyValues]`. The hours are consecutive from `firstTime`. */
export function buildOpenMeteoBody(variables, { firstTime = '2027-01-08T04:00', utcOffsetSeconds = 0 } = {}) {
  const entries = Object.entries(variables)
  const hourly = Object.fromEntries(entries.map(([name, [, ...values]]) => [name, values]))
  const time = Object.values(hourly)[0].map((_, index) =>
    new Date(Date.parse(`${firstTime}Z`) + index * 3_600_000).toISOString().slice(0, 16)
  )

  return {
    latitude: 9.958336,
    longitude: 76.041672,
    utc_offset_seconds: utcOffsetSeconds,
    hourly_units: { time: 'iso8601', ...Object.fromEntries(entries.map(([name, [unit]]) => [name, unit])) },
    hourly: { time, ...hourly }
  }
}

/**
 * Serves both Open-Meteo endpoints on a free loopback port until the current test ends. Assign
 * `{ status, headers, body }` to `responses.forecast` or `responses.marine`, or `null` for no response.
 */
export async function startOpenMeteoServer() {
  const responses = {
    forecast: { body: buildOpenMeteoBody({ wind_speed_10m: ['m/s', 6.25] }) },
    marine: { body: buildOpenMeteoBody({ wave_height: ['m', 1.4] }) }
  }
  const queries = { forecast: [], marine: [] }
  const httpServer = express()
    .get('/v1/:endpoint', (request, response) => {
      const { endpoint } = request.params
      queries[endpoint].push({ ...request.query })
      if (responses[endpoint] === null) return

      const { status = 200, headers = {}, body } = responses[endpoint]
      response.status(status).set(headers).send(body)
    })
    .listen(0, '127.0.0.1')
  await once(httpServer, 'listening')
  const stopServer = () => httpServer.close().closeAllConnections()
  onTestFinished(stopServer)
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}/v1`

  return { weatherApiUrl: `${baseUrl}/forecast`, marineApiUrl: `${baseUrl}/marine`, responses, queries, stopServer }
}
