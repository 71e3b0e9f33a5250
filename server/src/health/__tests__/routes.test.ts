import { describe, expect, it, onTestFinished } from 'vitest'

import { startDatabaseProxy } from '../../__tests__/support/databaseProxy'
import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'
import { createPool } from '../../database/pool'
import { createLogger } from '../../logger'

const database = setUpTestDatabase()

describe('GET /health', () => {
  it('responds 200 without a token', async () => {
    const { api } = await startTestServer(database)

    expect((await api.get('/health').expect(200)).body).toEqual({ status: 'ok' })
  })

  it('has the security headers that every response has', async () => {
    const { api } = await startTestServer(database)

    expect((await api.get('/health')).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff'
    })
  })

  it('responds 503 when nothing listens on the PostgreSQL port', async () => {
    const proxy = await startDatabaseProxy(database)
    const pool = createPool(proxy.databaseUrl, createLogger('silent'))
    onTestFinished(() => pool.end())
    const { api } = await startTestServer(database, { pool })
    proxy.stopServer()

    const response = await api.get('/health').expect(503)

    expect(response.body.error.code).toBe('database_unavailable')
  })
})
