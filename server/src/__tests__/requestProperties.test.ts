import { MINUTE_MS } from '@chakara/domain/time/durations'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createPostgresPushSender } from '../alerts/postgresPushSender'
import { buildProviderForecast } from '../weather/__tests__/weatherServer'
import {
  createMalformedRequestArbitrary,
  createMutatedRequestArbitrary,
  serializeRequest
} from './support/requestArbitraries'
import { ALL_ROUTES } from './support/routeList'
import { setUpTestDatabase, startTestServer } from './support/testServer'
import { VALID_REQUESTS } from './support/validRequests'

const RUN_COUNT = Number(process.env.REQUEST_RUN_COUNT ?? 60)
const SEED = Number(process.env.REQUEST_SEED ?? 2027)

const database = setUpTestDatabase()
const routesWithInput = Object.keys(VALID_REQUESTS).filter(route => Object.keys(VALID_REQUESTS[route][0]).length > 0)

/** Returns a function that sends a serialised request as an editor and resolves to the response status. */
async function createRequestSender() {
  const forecast = buildProviderForecast()
  const server = await startTestServer(database, {
    forecastProvider: { fetchForecast: async () => forecast },
    createPushSender: createPostgresPushSender
  })
  const { api, accessToken } = await server.signInTestUser({ role: 'editor' })
  await api.post('/advisories').send(VALID_REQUESTS['POST /advisories'][0].body).expect(201)

  return async (route, { id, query, body, headers }) => {
    // A 429 would end the request before its values reach PostgreSQL.
    await database.pool.query('DELETE FROM rate_limits')
    const [method, path] = route.split(' ')
    const response = await fetch(`${server.url}${path.replace(':id', id)}?${query}`, {
      method,
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json', ...headers },
      body
    })
    await response.arrayBuffer()

    return response.status
  }
}

async function expectNoServerError(route, createArbitrary, numRuns) {
  const sendRequest = await createRequestSender()
  const property = fc.asyncProperty(fc.oneof(...VALID_REQUESTS[route].map(createArbitrary)), async request => {
    expect(await sendRequest(route, request)).toBeLessThan(500)
  })

  await fc.assert(property, { seed: SEED, numRuns })
}

describe('VALID_REQUESTS', () => {
  it('covers every route', () => {
    expect(new Set(Object.keys(VALID_REQUESTS))).toEqual(new Set(ALL_ROUTES))
  })

  it('passes validation', async () => {
    const sendRequest = await createRequestSender()

    for (const route of routesWithInput) {
      for (const request of VALID_REQUESTS[route]) {
        expect(await sendRequest(route, serializeRequest(request)), route).not.toBe(400)
      }
    }
  })
})

describe('no server error', { timeout: MINUTE_MS + RUN_COUNT * 200 }, () => {
  it.each(routesWithInput)('results from an arbitrary value in %s', async route => {
    await expectNoServerError(route, createMutatedRequestArbitrary, RUN_COUNT)
  })

  it.each(ALL_ROUTES)('results from unexpected headers or a malformed body in %s', async route => {
    await expectNoServerError(route, createMalformedRequestArbitrary, Math.ceil(RUN_COUNT / 5))
  })
})
