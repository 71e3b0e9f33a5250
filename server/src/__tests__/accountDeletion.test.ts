import { buildCatch, buildId, buildTrip, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { describe, expect, it } from 'vitest'

import { createSampleForecastProvider } from '../../../dev/standIns/sampleForecastProvider'
import { startAdvisoryServer } from '../advisories/__tests__/support/advisoryServer'
import { createPostgresPushSender } from '../alerts/postgresPushSender'
import { runTransaction } from '../database/transaction'
import { runSupportQuery } from './support/supportRole'
import { listTableNames, resetRateLimit, setUpTestDatabase, TEST_TIME } from './support/testServer'

const database = setUpTestDatabase()
const privateText = 'private-text'
const updatedAt = '2027-01-08T03:00:00.000Z'
const queuedSync = {
  cursor: null,
  mutations: [{ collection: 'catches', id: buildId(4), updatedAt, record: buildCatch() }]
}

/** Starts a server whose `editor` has used every route that stores data, with `privateText` in each text field. */
async function startWithUserData() {
  const server = await startAdvisoryServer(database, {
    createPushSender: createPostgresPushSender,
    forecastProvider: createSampleForecastProvider(() => TEST_TIME)
  })
  const { api, email } = server.editor
  const profile = { displayName: privateText, homeRegion: 'kerala', units: 'km', disclaimerAcceptedAt: updatedAt }
  const report = { kind: 'startup', durationMs: 840, appVersion: '1.0.0', platform: 'ios', osVersion: '18.2' }

  await api.put('/profile').send(profile).expect(200)
  await api
    .put(`/vessels/${buildId(1)}`)
    .send(buildVessel({ name: privateText }))
    .expect(200)
  await api
    .put(`/trips/${buildId(2)}`)
    .send(buildTrip({ name: privateText }))
    .expect(200)
  await api
    .put(`/catches/${buildId(3)}`)
    .send(buildCatch({ species: privateText }))
    .expect(200)
  await api
    .put('/device-token')
    .send({ token: privateText, regions: ['kerala'] })
    .expect(204)
  await api.post('/tickets').send({ category: 'problem', message: privateText }).expect(201)
  await api.post('/diagnostics').send(report).expect(204)
  await api.get('/weather?lat=10&lon=76').expect(200)
  await server.publishAdvisory()
  await resetRateLimit(database, 'resend_too_soon')
  await server.requestCode(email)

  return server
}

async function deleteAccount({ email }) {
  await runSupportQuery(database, 'SELECT delete_account($1)', [email])
}

/** Searches every column of every table in the catalogue. */
async function listTablesContaining(text) {
  const queries = (await listTableNames(database.pool)).map(
    tableName => `SELECT '${tableName}' AS name FROM ${tableName} AS stored WHERE strpos(stored::text, $1) > 0`
  )
  const { rows } = await database.pool.query(`${queries.join(' UNION ')} ORDER BY name`, [text])

  return rows.map(row => row.name)
}

describe('test data', () => {
  it('fills every table that has a foreign key to users', async () => {
    const { editor } = await startWithUserData()

    const { rows } = await database.pool.query(
      "SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass"
    )

    expect(await listTablesContaining(editor.userId)).toEqual(expect.arrayContaining(rows.map(row => row.name)))
  })
})

describe('delete_account', () => {
  it('leaves the user id in deleted_users only', async () => {
    const { editor } = await startWithUserData()

    await deleteAccount(editor)

    expect(await listTablesContaining(editor.userId)).toEqual(['deleted_users'])
  })

  it('leaves the e-mail address in no table', async () => {
    const { editor } = await startWithUserData()

    await deleteAccount(editor)

    expect(await listTablesContaining(editor.email)).toEqual([])
  })

  it('leaves the text of the user in no table', async () => {
    const { editor } = await startWithUserData()

    await deleteAccount(editor)

    expect(await listTablesContaining(privateText)).toEqual([])
  })

  it('keeps a published advisory', async () => {
    const { editor, listRegion } = await startWithUserData()

    await deleteAccount(editor)

    expect(await listRegion('kerala')).toMatchObject([{ title: 'Off Munambam' }])
  })

  it('keeps the rows of another user', async () => {
    const { editor, fisher } = await startWithUserData()
    const expectedTableNames = await listTablesContaining(editor.userId)

    await deleteAccount(fisher)

    expect(await listTablesContaining(editor.userId)).toEqual(expectedTableNames)
  })
})

describe('token of a deleted account', () => {
  it('gets 401 account_deleted', async () => {
    const { editor } = await startWithUserData()
    await deleteAccount(editor)

    const response = await editor.api.post('/sync').send(queuedSync).expect(401)

    expect(response.body.error.code).toBe('account_deleted')
  })

  it('stores no queued edit', async () => {
    const { editor } = await startWithUserData()
    await deleteAccount(editor)

    await editor.api.post('/sync').send(queuedSync).expect(401)

    expect((await database.pool.query('TABLE catches')).rows).toEqual([])
  })

  it('gets 409 for a write that was authenticated before the deletion committed', async () => {
    const { fisher } = await startAdvisoryServer(database)

    const { pendingResponse } = await runTransaction(database.pool, async client => {
      await client.query('SELECT delete_account($1)', [fisher.email])
      const request = fisher.api.post('/tickets').send({ category: 'deletion', message: 'Delete my data' })
      const pendingResponse = Promise.resolve(request)
      const blockedLocksQuery =
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))'
      await expect.poll(async () => (await client.query(blockedLocksQuery)).rowCount, { timeout: 20_000 }).toBe(1)

      return { pendingResponse }
    })

    expect((await pendingResponse).status).toBe(409)
  })
})

describe('new sign-up with the address of a deleted account', () => {
  async function signUpAgain() {
    const { editor: deletedUser, signInTestUser } = await startWithUserData()
    await deleteAccount(deletedUser)
    await resetRateLimit(database, 'resend_too_soon')

    return { deletedUser, newUser: await signInTestUser({ email: deletedUser.email }) }
  }

  it('does not make the old token valid', async () => {
    const { deletedUser } = await signUpAgain()

    expect((await deletedUser.api.post('/sync').send(queuedSync)).body.error.code).toBe('account_deleted')
  })

  it('receives neither the old records nor an edit queued with the old token', async () => {
    const { deletedUser, newUser } = await signUpAgain()
    await deletedUser.api.post('/sync').send(queuedSync).expect(401)

    const { body } = await newUser.api.post('/sync').send({ cursor: null, mutations: [] }).expect(200)

    expect(body.changes).toEqual([])
  })
})
