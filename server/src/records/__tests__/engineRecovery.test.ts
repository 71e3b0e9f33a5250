import { MINUTE_MS } from '@chakara/domain/time/durations'
import { beforeEach, describe, expect, it } from 'vitest'

import { buildId } from '../../../../domain/src/records/__tests__/builders'
import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { createBackup } from './support/backup'
import { CATCH_ID, startTestDevices, syncInOrder } from './support/testDevice'

const database = setUpTestDatabase()
let server, user, deviceA, deviceB

beforeEach(async () => {
  ;({ server, user, deviceA, deviceB } = await startTestDevices(database))
  deviceA.saveCatches(2)
  await syncInOrder(deviceA, deviceB)
})

it.each([0, 1, 2, 3, 4])('loses no record when the device crashes after %i writes of a sync', async writeCount => {
  deviceB.saveCatch(3, buildId(3))
  await deviceB.sync()
  deviceA.saveCatch(4, buildId(4))
  deviceA.remainingWriteCount = writeCount
  expect(await deviceA.sync()).toBe(false)

  deviceA.restart()
  await syncInOrder(deviceA, deviceB)

  expect(deviceA.listWeights()).toEqual([1, 2, 3, 4])
  expect(deviceB.listWeights()).toEqual([1, 2, 3, 4])
})

it('writes nothing when a response arrives after stop', async () => {
  deviceA.saveCatch(10)

  await deviceA.sync({
    beforeResponse() {
      deviceA.engine.stop()
      deviceA.storage.clearAll()
    }
  })

  expect(deviceA.storage.getAllKeys()).toEqual([])
})

describe('damaged storage', () => {
  const syncedKey = `catches/synced/${CATCH_ID}`

  function restartWithValue(key, value) {
    deviceA.storage.set(key, value)
    deviceA.restart()
  }

  it.each(['{"formatVersion":1,"upd', '', 'null', '7', '{"formatVersion":1,"updatedAt":"2027-01-08","record":{}}'])(
    'lists the other records when one value is %j',
    value => {
      restartWithValue(syncedKey, value)

      expect(deviceA.listWeights()).toEqual([2])
    }
  )

  it('pulls a corrupt record again', async () => {
    restartWithValue(syncedKey, '{')
    deviceA.listWeights()

    await deviceA.sync()

    expect(deviceA.listWeights()).toEqual([1, 2])
  })

  it('pulls a corrupt record again that was found during a request', async () => {
    restartWithValue(syncedKey, '{')
    await deviceA.sync({ beforeResponse: deviceA.listWeights })

    await deviceA.sync()

    expect(deviceA.listWeights()).toEqual([1, 2])
  })

  it('pulls a record again whose key is missing', async () => {
    deviceA.storage.remove(syncedKey)
    deviceA.restart()

    await deviceA.sync()

    expect(deviceA.listWeights()).toEqual([1, 2])
  })

  it('falls back to the synced version when a pending edit is corrupt', () => {
    deviceA.saveCatch(10)

    restartWithValue(`catches/pending/${CATCH_ID}`, '{')

    expect(deviceA.listWeights()).toEqual([1, 2])
  })

  it('pushes pending edits when the sync metadata is corrupt', async () => {
    deviceA.saveCatch(10)
    restartWithValue('sync-metadata', '{"cursor":-1}')

    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toEqual([2, 10])
  })
})

describe('after the database is restored from a backup', () => {
  async function loseServerWrite(makeChange) {
    const restoreBackup = await createBackup(database.pool, user.userId)
    makeChange()
    await deviceA.sync()
    await restoreBackup()
    server.clock.currentTime += MINUTE_MS
  }

  it('uploads a lost record again', async () => {
    await loseServerWrite(() => deviceA.saveCatch(3, buildId(3)))

    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toEqual([1, 2, 3])
  })

  it('repeats a lost deletion', async () => {
    await loseServerWrite(() => deviceA.engine.deleteRecord('catches', CATCH_ID))

    await syncInOrder(deviceA, deviceB)

    expect([deviceA.listWeights(), deviceB.listWeights()]).toEqual([[2], [2]])
  })

  it('converges when another device has already advanced the counter past the cursor', async () => {
    await loseServerWrite(() => deviceA.saveCatch(3, buildId(3)))
    deviceB.saveCatch(4, buildId(4))
    deviceB.saveCatch(5, buildId(5))

    await syncInOrder(deviceB, deviceA, deviceB)

    expect(deviceA.listWeights()).toEqual([1, 2, 3, 4, 5])
    expect(deviceB.listWeights()).toEqual([1, 2, 3, 4, 5])
  })

  it('keeps an edit that is later than the lost one', async () => {
    await loseServerWrite(() => deviceA.saveCatch(10))
    deviceB.saveCatch(20)

    await syncInOrder(deviceB, deviceA)

    expect(deviceA.listWeights()).toEqual([2, 20])
  })
})
