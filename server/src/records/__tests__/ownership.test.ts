import { beforeEach, describe, expect, it } from 'vitest'

import { buildCatch, buildId, buildTrip, buildVessel } from '../../../../domain/src/records/__tests__/builders'
import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'
import { reserveChangeNumbers } from '../syncQueries'
import { runUserTransaction } from '../userTransaction'
import { RECORD_TABLE_NAMES } from './support/backup'

const database = setUpTestDatabase()
const id = buildId(1)
let server, userA, userB

beforeEach(async () => {
  server = await startTestServer(database)
  userA = await server.signInTestUser()
  userB = await server.signInTestUser()
  await userA.api.put(`/vessels/${id}`).send(buildVessel({ name: 'Boat of A' }))
  await userA.api.put(`/trips/${id}`).send(buildTrip())
  await userA.api.put(`/catches/${id}`).send(buildCatch())
})

async function listVesselNames(user) {
  return (await user.api.get('/vessels')).body.records.map(vessel => vessel.name)
}

function queryAsUser(userId, text, values) {
  return runUserTransaction(database.pool, userId, ({ client }) => client.query(text, values))
}

describe("user A's vessel, requested by user B", () => {
  it('is absent from the list', async () => {
    expect(await listVesselNames(userB)).toEqual([])
  })

  it('is not found by id', async () => {
    expect((await userB.api.get(`/vessels/${id}`)).status).toBe(404)
  })

  it('is absent from the changes', async () => {
    await userB.api.put(`/vessels/${buildId(2)}`).send(buildVessel({ name: 'Boat of B' }))

    const { body } = await userB.api.post('/sync').send({ cursor: null, mutations: [] })

    expect(body.changes.map(change => change.record.name)).toEqual(['Boat of B'])
  })

  it("is not overwritten by a vessel with the same id and user A's ownerId", async () => {
    const vessel = buildVessel({ name: 'Boat of B', ownerId: userA.userId })

    const { body } = await userB.api.put(`/vessels/${id}`).send(vessel)

    expect([body.ownerId, await listVesselNames(userA)]).toEqual([userB.userId, ['Boat of A']])
  })

  it('is not deleted', async () => {
    await userB.api.delete(`/vessels/${id}`)

    expect(await listVesselNames(userA)).toEqual(['Boat of A'])
  })
})

it.each([
  ['get', '/vessels'],
  ['put', `/trips/${id}`],
  ['delete', `/catches/${id}`],
  ['post', '/sync']
])('responds 401 to %s %s without a token', async (method, path) => {
  expect((await server.api[method](path)).status).toBe(401)
})

describe('row-level security', () => {
  it.each(RECORD_TABLE_NAMES)(
    'returns rows of an unfiltered query of %s to user A and none to user B',
    async tableName => {
      expect((await queryAsUser(userA.userId, `SELECT * FROM ${tableName}`)).rowCount).toBeGreaterThan(0)
      expect((await queryAsUser(userB.userId, `SELECT * FROM ${tableName}`)).rows).toEqual([])
    }
  )

  it('changes no row in an unfiltered update by user B', async () => {
    expect((await queryAsUser(userB.userId, 'UPDATE vessels SET content = NULL')).rowCount).toBe(0)
  })

  it('rejects a row that user B inserts for user A', async () => {
    const text = 'INSERT INTO vessels (owner_id, id, updated_at, change_number) VALUES ($1, $2, now(), 99)'

    await expect(queryAsUser(userB.userId, text, [userA.userId, buildId(2)])).rejects.toThrow('row-level security')
  })

  it('returns no row when app.user_id is empty', async () => {
    expect((await queryAsUser('', 'SELECT * FROM vessels')).rows).toEqual([])
  })

  it('denies access to the account tables', async () => {
    await expect(queryAsUser(userB.userId, 'SELECT * FROM users')).rejects.toThrow('permission denied')
  })

  it('returns the connection to the pool without the role and the user id', async () => {
    const client = await runUserTransaction(database.pool, userB.userId, async transaction => transaction.client)

    const { rows } = await client.query("SELECT current_setting('role') AS role, current_setting('app.user_id') AS id")

    expect(rows).toEqual([{ role: 'none', id: '' }])
  })
})

describe('after an account deletion', () => {
  beforeEach(async () => {
    await database.pool.query('DELETE FROM users WHERE id = $1', [userA.userId])
  })

  it.each(RECORD_TABLE_NAMES)('%s has no row of the user', async tableName => {
    expect((await database.pool.query(`SELECT * FROM ${tableName}`)).rows).toEqual([])
  })

  it('a write that was authenticated earlier fails with status 401', async () => {
    const write = runUserTransaction(database.pool, userA.userId, transaction => reserveChangeNumbers(transaction, 1))

    await expect(write).rejects.toMatchObject({ status: 401 })
  })
})
