import { describe, expect, it } from 'vitest'

import { describeResponse, startMixedLoad } from '../support/mixedLoad'
import { startProductionServer } from '../support/productionServer'
import { setUpTestDatabase } from '../support/testServer'

// Exceeds the pool size of 10, so a request that held a connection during the stall would block the other routes.
const STALLED_REQUEST_COUNT = 25

const database = setUpTestDatabase()

async function listDistinctOutcomes(sendRequest) {
  const responses = await Promise.all(Array.from({ length: STALLED_REQUEST_COUNT }, (_, index) => sendRequest(index)))

  return [...new Set(responses.map(describeResponse))]
}

describe('a server under load', () => {
  it('fails only code requests, and only while the SMTP server does not respond', async () => {
    const server = await startProductionServer(database)
    const load = await startMixedLoad(database, server)
    const requestCode = index => server.api.post('/auth/request-code').send({ email: `fisher-${index}@example.com` })

    server.smtp.startStall()
    expect(await listDistinctOutcomes(requestCode)).toEqual(['503 email_unavailable'])
    server.smtp.endStall()
    await requestCode(0).expect(204)

    expect(await load.stopAndSummarize()).toEqual({ outcomes: ['200'], lostIds: [] })
  })

  it('fails only uncached forecasts, and only while the provider does not respond', async () => {
    const server = await startProductionServer(database)
    const load = await startMixedLoad(database, server)
    const { api } = await server.signInByEmail('fisher@example.com')
    const requestForecast = index => api.get('/weather').query({ lat: index, lon: 70 })
    const validResponses = { ...server.openMeteo.responses }

    Object.assign(server.openMeteo.responses, { forecast: null, marine: null })
    expect(await listDistinctOutcomes(requestForecast)).toEqual(['503 forecast_unavailable'])
    Object.assign(server.openMeteo.responses, validResponses)
    await requestForecast(0).expect(200)

    expect(await load.stopAndSummarize()).toEqual({ outcomes: ['200'], lostIds: [] })
  })
})
