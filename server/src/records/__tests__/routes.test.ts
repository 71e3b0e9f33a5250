import { beforeEach, describe, expect, it } from 'vitest'

import { buildCatch, buildId, buildTrip, buildVessel } from '../../../../domain/src/records/__tests__/builders'
import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()
const id = buildId(1)
let user

beforeEach(async () => {
  user = await (await startTestServer(database)).signInTestUser()
})

function putVessel(overrides, vesselId = id) {
  return user.api.put(`/vessels/${vesselId}`).send(buildVessel(overrides))
}

describe.each([
  ['vessels', buildVessel({ name: "ചാകര'); --", registrationNo: 'IND-KL-04-MM-1234', lengthM: 14.5 })],
  ['trips', buildTrip({ fuelLitres: 60, expensesInr: 7400, revenueInr: 26_000 })],
  ['catches', buildCatch({ count: 3, lat: 9.283333333333333, lon: 79.3 })]
])('/%s', (collection, record) => {
  beforeEach(async () => {
    await user.api.put(`/${collection}/${id}`).send(record).expect(200)
  })

  it('returns a saved record by id', async () => {
    const { body } = await user.api.get(`/${collection}/${id}`).expect(200)

    expect(body).toMatchObject({ ...record, id, ownerId: user.userId, updatedAt: '2027-01-08T04:00:00.000Z' })
  })

  it('lists a saved record', async () => {
    expect((await user.api.get(`/${collection}`)).body).toMatchObject({ records: [record], nextCursor: null })
  })

  it('responds 404 for a deleted record', async () => {
    await user.api.delete(`/${collection}/${id}`).expect(204)

    expect((await user.api.get(`/${collection}/${id}`).expect(404)).body.error.code).toBe('record_not_found')
  })

  it('omits a deleted record from the list', async () => {
    await user.api.delete(`/${collection}/${id}`).expect(204)

    expect((await user.api.get(`/${collection}`)).body.records).toEqual([])
  })
})

describe('GET /:collection', () => {
  it('continues after nextCursor', async () => {
    for (const index of [3, 1, 4, 2]) await putVessel({ name: `Boat ${index}` }, buildId(index))

    const firstPage = (await user.api.get('/vessels?limit=2')).body
    const secondPage = (await user.api.get(`/vessels?limit=2&cursor=${firstPage.nextCursor}`)).body

    expect([firstPage, secondPage]).toMatchObject([
      { records: [{ name: 'Boat 1' }, { name: 'Boat 2' }] },
      { records: [{ name: 'Boat 3' }, { name: 'Boat 4' }], nextCursor: null }
    ])
  })

  it.each([
    ['/vessels?limit=501', 'limit'],
    ['/vessels?limit=all', 'limit'],
    ['/vessels?cursor=1', 'cursor'],
    ['/vessels/1', 'id']
  ])('responds 400 to %s', async (path, field) => {
    expect((await user.api.get(path).expect(400)).body.error.message).toContain(`${field}: `)
  })
})

describe('PUT /:collection/:id', () => {
  it('calculates distanceKm from the waypoints', async () => {
    const { body } = await user.api.put(`/trips/${id}`).send(buildTrip({ distanceKm: 999 }))

    expect(body.distanceKm).toBeCloseTo(10.9506, 4)
  })

  it('names the invalid field', async () => {
    const response = await user.api.put(`/catches/${id}`).send(buildCatch({ weightKg: 0 }))

    expect([response.status, response.body.error.message]).toEqual([400, expect.stringContaining('weightKg: ')])
  })

  it.each([undefined, 'null', '[]'])('keeps the record when the body is %s', async body => {
    await putVessel()

    await user.api.put(`/vessels/${id}`).type('json').send(body).expect(400)

    expect((await user.api.get(`/vessels/${id}`)).body.name).toBe('Sea Star')
  })

  it('applies a second write without updatedAt in the same millisecond', async () => {
    await putVessel({ name: 'First' })

    expect((await putVessel({ name: 'Second' })).body.name).toBe('Second')
  })

  it('responds 409 when the stored version is later', async () => {
    await putVessel({ name: 'Later', updatedAt: '2027-01-08T03:00:00Z' })

    const response = await putVessel({ name: 'Earlier', updatedAt: '2027-01-08T02:00:00Z' }).expect(409)

    expect(response.body.error.code).toBe('superseded')
  })
})

describe('DELETE /:collection/:id', () => {
  it('keeps a version that is later than updatedAt', async () => {
    await putVessel({ updatedAt: '2027-01-08T03:00:00Z' })

    await user.api.delete(`/vessels/${id}?updatedAt=2027-01-08T02:00:00Z`).expect(409)

    expect((await user.api.get(`/vessels/${id}`)).body.name).toBe('Sea Star')
  })

  it('erases the content and keeps a tombstone', async () => {
    await putVessel()

    await user.api.delete(`/vessels/${id}`).expect(204)

    expect((await database.pool.query('SELECT id, content FROM vessels')).rows).toEqual([{ id, content: null }])
  })

  it('keeps the catches of a deleted trip', async () => {
    await user.api.put(`/trips/${id}`).send(buildTrip())
    await user.api.put(`/catches/${buildId(2)}`).send(buildCatch({ tripId: id }))

    await user.api.delete(`/trips/${id}`).expect(204)

    expect((await user.api.get('/catches')).body.records).toMatchObject([{ tripId: id }])
  })
})
