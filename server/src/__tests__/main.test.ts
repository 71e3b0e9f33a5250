import { Agent } from 'node:http'

import { describe, expect, it, onTestFinished } from 'vitest'

import { runTransaction } from '../database/transaction'
import { startDatabaseProxy } from './support/databaseProxy'
import { POLL_OPTIONS, spawnProductionServer, startProductionServer } from './support/productionServer'
import { setUpTestDatabase } from './support/testServer'

const database = setUpTestDatabase()
const email = 'fisher@example.com'

describe('production entry', () => {
  it('signs a user in by SMTP and serves a forecast from both provider endpoints', async () => {
    const server = await startProductionServer(database)
    const user = await server.signInByEmail(email)

    const { body } = await user.api.get('/weather?lat=9.95&lon=76.05').expect(200)

    expect(body).toMatchObject({
      source: 'Open-Meteo.com',
      series: { hourly: [{ windSpeedMps: 6.25, waveHeightM: 1.4 }] }
    })
  })

  it('stores a device token in PostgreSQL', async () => {
    const user = await (await startProductionServer(database)).signInByEmail(email)

    await user.api.put('/device-token').send({ token: 'device-1', regions: ['goa'] })

    expect((await database.pool.query('SELECT token FROM device_tokens')).rows).toEqual([{ token: 'device-1' }])
  })

  it('prunes expired rows at start', async () => {
    await database.pool.query("INSERT INTO diagnostic_reports (report, received_at) VALUES ('{}', '2020-01-01')")

    await startProductionServer(database)

    await expect
      .poll(async () => (await database.pool.query('TABLE diagnostic_reports')).rows, POLL_OPTIONS)
      .toEqual([])
  })

  it('responds 503 email_unavailable during an SMTP outage', async () => {
    const server = await startProductionServer(database)
    await server.smtp.stopServer()

    const response = await server.api.post('/auth/request-code').send({ email }).expect(503)

    expect(response.body.error.code).toBe('email_unavailable')
  })

  it('logs no token, code, address, coordinate or API key', async () => {
    const server = await startProductionServer(database)
    const { api, code, accessToken } = await server.signInByEmail(email)
    await api.get('/weather?lat=9.95&lon=76.05').set('X-Forwarded-For', '203.0.113.7').expect(200)
    server.openMeteo.responses.forecast = { body: '{"latitude":12.35,]' }
    server.openMeteo.responses.marine = { status: 400, body: { error: true, reason: 'No data at 12.35, 74.45' } }
    await api.get('/weather?lat=12.35&lon=74.45').expect(503)
    await api.get('/alerts?token=device-1').expect(404)

    server.childProcess.kill('SIGTERM')
    const { output } = await server.exitResult

    const privateValues = [accessToken, 'device-1', email, '203.0.113.7', '9.95', '76.05', '12.35', 'test-api-key']
    expect(output).toContain('"route":"/weather","status":503')
    expect(privateValues.filter(value => output.includes(value))).toEqual([])
    expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`))
  })
})

describe('shutdown', () => {
  it.each(['SIGTERM', 'SIGINT'])('exits with status 0 on %s', async signal => {
    const { childProcess, exitResult } = await startProductionServer(database)

    childProcess.kill(signal)

    expect((await exitResult).exitCode).toBe(0)
  })

  it('exits when PostgreSQL does not respond', async () => {
    const proxy = await startDatabaseProxy(database)
    const server = await startProductionServer(proxy)
    await server.signInByEmail(email)
    proxy.startStall()

    server.childProcess.kill('SIGTERM')

    expect((await server.exitResult).exitCode).toBe(0)
  })

  it('completes a keep-alive request in progress before it exits', async () => {
    const server = await startProductionServer(database)
    const user = await server.signInByEmail(email)

    const { pendingResponse } = await runTransaction(database.pool, async client => {
      // The lock blocks the request after its provider fetch, until the shutdown has started.
      await client.query('LOCK weather_cache IN SHARE MODE')
      const request = user.api.get('/weather?lat=9.95&lon=76.05').agent(new Agent({ keepAlive: true }))
      const pendingResponse = Promise.resolve(request)
      await expect.poll(() => server.openMeteo.queries.forecast, POLL_OPTIONS).toHaveLength(1)
      server.childProcess.kill('SIGTERM')
      await server.waitForOutput(/Server shutting down/)

      return { pendingResponse }
    })

    expect([(await pendingResponse).status, (await server.exitResult).exitCode]).toEqual([200, 0])
  })
})

describe('refusal to start', () => {
  async function expectRefusal(environmentOverrides, expectedMessage) {
    const { exitResult } = await spawnProductionServer(database, environmentOverrides)

    expect(await exitResult).toEqual({ exitCode: 1, output: expect.stringContaining(expectedMessage) })
  }

  it('names a missing variable', async () => {
    await expectRefusal({ TOKEN_SECRET: '' }, 'TOKEN_SECRET: is required')
  })

  it('names the address of an unreachable database', async () => {
    const { databaseUrl, startOutage } = await startDatabaseProxy(database)
    startOutage()

    await expectRefusal({ DATABASE_URL: databaseUrl }, `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}`)
  })

  it('names a pending migration', async () => {
    const renameQuery = 'UPDATE schema_migrations SET name = $2 WHERE name = $1'
    await database.pool.query(renameQuery, ['0007_support', 'renamed'])
    onTestFinished(() => database.pool.query(renameQuery, ['renamed', '0007_support']))

    await expectRefusal({}, 'Pending migrations: 0007_support.\nApply them with: npm run admin -- migrate')
  })

  it('names the migrations of a database without a migration table', async () => {
    await database.pool.query('ALTER TABLE schema_migrations RENAME TO renamed')
    onTestFinished(() => database.pool.query('ALTER TABLE renamed RENAME TO schema_migrations'))

    await expectRefusal({}, 'Pending migrations: 0001_accounts, 0002_advisories')
  })

  it('names a port that is in use', async () => {
    const { port } = await startProductionServer(database)

    await expectRefusal({ PORT: port }, `Cannot listen on 127.0.0.1:${port}: EADDRINUSE`)
  })
})
