import { DAY_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { createSampleForecastProvider } from '../../../dev/standIns/sampleForecastProvider'
import { createLogger } from '../logger'
import { startPruning } from '../pruning'
import { setUpTestDatabase, startTestServer, TEST_TIME } from './support/testServer'

const database = setUpTestDatabase()
const logger = createLogger('silent')

/** Creates rows at `TEST_TIME` in each table that is pruned. */
async function insertPrunableRows() {
  const server = await startTestServer(database, { forecastProvider: createSampleForecastProvider(() => TEST_TIME) })
  const { api } = await server.signInTestUser()
  await server.requestCode('unverified@example.com')
  await api.get('/weather?lat=10&lon=76').expect(200)
  await database.pool.query("INSERT INTO diagnostic_reports (report, received_at) VALUES ('{}', $1)", [
    new Date(TEST_TIME)
  ])
  await database.pool.query("INSERT INTO alerts (region, title, body, created_at) VALUES ('goa', '', '', $1)", [
    new Date(TEST_TIME)
  ])
  await database.pool.query('UPDATE rate_limits SET expire = $1', [TEST_TIME + MINUTE_MS])
}

async function hasRows(tableName) {
  return (await database.pool.query(`TABLE ${tableName}`)).rowCount > 0
}

async function pruneOnce(currentTime) {
  const stopPruning = startPruning({ pool: database.pool, getCurrentTime: () => currentTime, logger })
  await stopPruning()
}

describe.each([
  ['sign_in_codes', 10 * MINUTE_MS],
  ['sessions', 90 * DAY_MS],
  ['rate_limits', MINUTE_MS],
  ['weather_cache', 7 * DAY_MS],
  ['alerts', DAY_MS],
  ['diagnostic_reports', 30 * DAY_MS]
])('pruning of %s', (tableName, retentionMs) => {
  it('keeps a row at the end of its retention period', async () => {
    await insertPrunableRows()

    await pruneOnce(TEST_TIME + retentionMs)

    expect(await hasRows(tableName)).toBe(true)
  })

  it('deletes a row after its retention period', async () => {
    await insertPrunableRows()

    await pruneOnce(TEST_TIME + retentionMs + 1)

    expect(await hasRows(tableName)).toBe(false)
  })
})

describe('startPruning', () => {
  it('prunes again after 10 minutes, also when a query failed', async () => {
    await insertPrunableRows()
    const query = vi.fn((text, values) => database.pool.query(text, values)).mockRejectedValueOnce(new Error())
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    onTestFinished(() => vi.useRealTimers())
    const stopPruning = startPruning({ pool: { query }, getCurrentTime: () => TEST_TIME + DAY_MS, logger })

    vi.advanceTimersByTime(10 * MINUTE_MS)
    await stopPruning()

    expect(await hasRows('sign_in_codes')).toBe(false)
  })
})
