import { DAY_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { endTrip, startTrip } from '@chakara/domain/trips/transitions'
import { beforeEach, describe, expect, it } from 'vitest'

import { buildId, buildTrip, buildVessel } from '../../../../domain/src/records/__tests__/builders'
import { resetRateLimit, setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { CATCH_ID, createPushHook, createTestDevice, startTestDevices, syncInOrder } from './support/testDevice'

const database = setUpTestDatabase()
let server, user, deviceA, deviceB

beforeEach(async () => {
  ;({ server, user, deviceA, deviceB } = await startTestDevices(database))
})

describe('a second device', () => {
  it.each([
    ['vessels', buildVessel()],
    ['trips', buildTrip()]
  ])('loads the %s', async (collection, input) => {
    deviceA.engine.saveRecord(collection, buildId(1), input)

    await syncInOrder(deviceA, deviceB)

    expect(deviceB.engine.listRecords(collection)).toEqual([deviceA.engine.getRecord(collection, buildId(1))])
  })

  it('loads 600 catches, which exceed one page', async () => {
    deviceA.saveCatches(600)

    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toHaveLength(600)
  })
})

describe.each([
  ['earlier', () => [deviceA, deviceB, deviceA]],
  ['later', () => [deviceB, deviceA, deviceB]]
])('when both copies changed and the %s change syncs first', (_order, getSyncOrder) => {
  async function syncConflict(makeEarlierChange, makeLaterChange) {
    deviceA.saveCatch(1)
    await syncInOrder(deviceA, deviceB)
    server.clock.currentTime += MINUTE_MS
    makeEarlierChange(deviceA)
    server.clock.currentTime += MINUTE_MS
    makeLaterChange(deviceB)
    await syncInOrder(...getSyncOrder())

    return [deviceA.listWeights(), deviceB.listWeights()]
  }
  const setWeight = weightKg => device => device.saveCatch(weightKg)
  const deleteCatch = device => device.engine.deleteRecord('catches', CATCH_ID)

  it('the later edit wins', async () => {
    expect(await syncConflict(setWeight(10), setWeight(20))).toEqual([[20], [20]])
  })

  it('an earlier edit does not restore a deleted record', async () => {
    expect(await syncConflict(setWeight(10), deleteCatch)).toEqual([[], []])
  })

  it('a later edit restores a deleted record', async () => {
    expect(await syncConflict(deleteCatch, setWeight(20))).toEqual([[20], [20]])
  })
})

it('pushes an edit that was made during the push of the same record', async () => {
  deviceA.saveCatch(10)

  await deviceA.sync({
    beforeResponse: ({ mutations }) => mutations[0]?.record.weightKg === 10 && deviceA.saveCatch(20)
  })
  await deviceB.sync()

  expect(deviceB.listWeights()).toEqual([20])
})

it('uploads a trip that was started and ended offline', async () => {
  const { engine } = deviceA
  const id = buildId(1)
  engine.saveRecord('trips', id, buildTrip())
  await deviceA.sync()

  engine.saveRecord('trips', id, startTrip(engine.getRecord('trips', id), TEST_TIME))
  engine.saveRecord('trips', id, endTrip(engine.getRecord('trips', id), TEST_TIME + MINUTE_MS))
  await deviceA.sync()

  expect((await user.api.get(`/trips/${id}`)).body.status).toBe('completed')
})

describe('a mutation that the server rejects', () => {
  beforeEach(async () => {
    deviceA.saveCatches(2)
    // The engine validates with the server's schemas, so the test makes the first mutation invalid in transit.
    await deviceA.sync({ beforeRequest: createPushHook(request => (request.mutations[0].record.weightKg = 9000)) })
    deviceA.restart()
  })

  it('stays on the device with the reason', () => {
    expect(deviceA.listWeights()).toEqual([1, 2])
    expect(deviceA.engine.getSyncStatus('catches', CATCH_ID)).toBe('rejected')
    expect(deviceA.engine.getRejection('catches', CATCH_ID)).toMatchObject({ code: 'too_big', field: 'weightKg' })
  })

  it('counts as a pending edit', () => {
    expect(deviceA.engine.countPendingEdits()).toBe(1)
  })

  it('is the only record that other devices do not receive', async () => {
    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toEqual([2])
  })

  it('is pushed again after an edit', async () => {
    deviceA.saveCatch(3)

    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toEqual([2, 3])
  })
})

describe('40 queued catches and a 401 on day 20', () => {
  beforeEach(async () => {
    deviceA.saveCatches(40)
    server.clock.currentTime += 20 * DAY_MS
    await database.pool.query('DELETE FROM sessions')
    await resetRateLimit(database, '')
    await deviceA.sync()
    deviceA.engine.stop()
  })

  it('upload once after the same user signs in', async () => {
    deviceA.user = await server.signInTestUser({ email: user.email })
    deviceA.restart()

    await syncInOrder(deviceA, deviceA)

    expect(deviceA.requests.flatMap(request => request.mutations)).toHaveLength(40)
    expect((await deviceA.user.api.get('/catches')).body.records).toHaveLength(40)
  })

  it('do not upload when another user signs in', async () => {
    deviceA.user = await server.signInTestUser()

    await syncInOrder(deviceA, createTestDevice(server, deviceA.user))

    expect((await database.pool.query('SELECT * FROM catches')).rows).toEqual([])
  })
})
