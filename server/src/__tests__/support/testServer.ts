import { randomUUID } from 'node:crypto'
import { once } from 'node:events'

import supertest from 'supertest'
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest'

import { createTemporaryDatabase } from '../../../../dev/server/databases'
import { createMemoryEmailSender } from '../../../../dev/standIns/memoryEmailSender'
import { createMemoryPushSender } from '../../../../dev/standIns/memoryPushSender'
import { createApp } from '../../createApp'
import { createPool } from '../../database/pool'
import { createLogger } from '../../logger'

/** 09:30 IST on Friday 8 January 2027. */
export const TEST_TIME = Date.parse('2027-01-08T04:00:00Z')
export const TEST_TOKEN_SECRET = 'test-token-secret-with-32-characters'

export async function listTableNames(pool) {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'"
  )

  return rows.map(row => row.tablename)
}

/** Gives the test file its own database, emptied before each test. The properties are set in `beforeAll`. */
export function setUpTestDatabase() {
  const database = {}

  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase())
    database.pool = createPool(database.databaseUrl, createLogger('silent'))
  })

  beforeEach(async () => {
    const tableNames = await listTableNames(database.pool)
    await database.pool.query(tableNames.map(tableName => `DELETE FROM ${tableName}`).join(';'))
  })

  afterAll(async () => {
    await database.pool.end()
    await database.dropDatabase()
  })

  return database
}

/** Starts the app on a free loopback port until the current test ends. Assign `clock.currentTime` to change the time. */
export async function startTestServer(database, dependencyOverrides = {}) {
  const clock = { currentTime: TEST_TIME }
  const emailSender = createMemoryEmailSender()
  const pushSender = createMemoryPushSender()
  const httpServer = createApp({
    pool: database.pool,
    emailSender,
    forecastProvider: { fetchForecast: () => Promise.reject(new Error('The test supplies no forecastProvider')) },
    createPushSender: () => pushSender,
    getCurrentTime: () => clock.currentTime,
    logger: createLogger('silent'),
    tokenSecret: TEST_TOKEN_SECRET,
    trustProxy: 'loopback',
    ...dependencyOverrides
  }).listen(0, '127.0.0.1')
  await once(httpServer, 'listening')
  onTestFinished(() => httpServer.close().closeAllConnections())

  const url = `http://127.0.0.1:${httpServer.address().port}`
  const api = supertest(url)
  const createApiClient = accessToken => supertest.agent(url).auth(accessToken, { type: 'bearer' })

  async function requestCode(email) {
    await api.post('/auth/request-code').send({ email }).expect(204)

    return emailSender.getLatestCode(email)
  }

  /** Returns the user with an `api` client that sends the access token. */
  async function signInTestUser({ email = `${randomUUID()}@example.com`, role = 'fisher' } = {}) {
    const code = await requestCode(email)
    const { body } = await api.post('/auth/verify').send({ email, code }).expect(200)
    await database.pool.query('UPDATE users SET role = $2 WHERE id = $1', [body.userId, role])

    return { email, userId: body.userId, accessToken: body.accessToken, api: createApiClient(body.accessToken) }
  }

  return { url, api, clock, emailSender, pushSender, createApiClient, requestCode, signInTestUser }
}

/** rate-limiter-flexible reads the system clock, so a test ends a window by deleting its rows. */
export async function resetRateLimit(database, errorCode) {
  await database.pool.query('DELETE FROM rate_limits WHERE starts_with(key, $1)', [errorCode])
}
