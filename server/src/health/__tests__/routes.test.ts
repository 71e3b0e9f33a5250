import { describe, expect, it, onTestFinished } from 'vitest'

import { startDatabaseProxy } from '../../__tests__/support/databaseProxy'
import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'
import { createPool } from '../../database/pool'
import { createLogger } from '../../logger'

const database = setUpTestDatabase()

/** Returns a server whose pool had an open connection when the outage started. */
async function startServerInOutage() {
  const proxy = await startDatabaseProxy(database)
  const pool = createPool(proxy.databaseUrl, createLogger('silent'))
  onTestFinished(() => pool.end())
  const { api } = await startTestServer(database, { pool })
  await api.get('/health').expect(200)
  proxy.startOutage()

  return { api, endOutage: proxy.endOutage }
}

describe('GET /health', () => {
  it('responds 200 without a token', async () => {
    const { api } = await startTestServer(database)

    expect((await api.get('/health').expect(200)).body).toEqual({ status: 'ok' })
  })

  it('has the security headers that every response has', async () => {
    const { api } = await startTestServer(database)

    expect((await api.get('/health')).headers).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff'
    })
  })

  it('responds 503 during a PostgreSQL outage', async () => {
    const { api } = await startServerInOutage()

    const response = await api.get('/health').expect(503)

    expect(response.body.error.code).toBe('database_unavailable')
  })

  it('responds 200 again after a PostgreSQL outage', async () => {
    const { api, endOutage } = await startServerInOutage()
    await api.get('/health').expect(503)

    endOutage()

    expect((await api.get('/health')).status).toBe(200)
  })
})
