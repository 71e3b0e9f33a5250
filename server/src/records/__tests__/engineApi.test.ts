import { beforeEach, describe, expect, it, vi } from 'vitest'

import { buildId, buildTrip } from '../../../../domain/src/records/__tests__/builders'
import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { CATCH_ID, startTestDevices, syncInOrder } from './support/testDevice'

const database = setUpTestDatabase()
let deviceA, deviceB

beforeEach(async () => {
  ;({ deviceA, deviceB } = await startTestDevices(database))
})

describe('saveRecord', () => {
  it('keeps an offline edit pending across a restart', () => {
    deviceA.saveCatch(12.5)

    deviceA.restart()

    expect(deviceA.engine.getRecord('catches', CATCH_ID)).toMatchObject({ id: CATCH_ID, weightKg: 12.5 })
    expect(deviceA.engine.getSyncStatus('catches', CATCH_ID)).toBe('pending')
  })

  it('marks the record as synced after the push', async () => {
    deviceA.saveCatch(12.5)

    await deviceA.sync()

    expect(deviceA.engine.getSyncStatus('catches', CATCH_ID)).toBe('synced')
  })

  it('throws for invalid input without storing it', () => {
    expect(() => deviceA.saveCatch(0)).toThrow('weightKg')
    expect(deviceA.storage.getAllKeys()).toEqual([])
  })

  it('pushes at most 48 KiB of mutations in one request', async () => {
    deviceA.saveCatches(500)

    await deviceA.sync()

    const byteCounts = deviceA.requests.map(request => Buffer.byteLength(JSON.stringify(request.mutations)))
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(48 * 1024)
    expect(deviceA.engine.countPendingEdits()).toBe(0)
  })
})

describe('listRecords', () => {
  it('returns the same array after its push and after an edit of another collection', async () => {
    deviceA.engine.saveRecord('trips', buildId(1), buildTrip())
    const trips = deviceA.engine.listRecords('trips')

    deviceA.saveCatch(12.5)
    await deviceA.sync()

    expect(deviceA.engine.listRecords('trips')).toBe(trips)
  })

  it('returns a new array after a pulled change', async () => {
    const catches = deviceA.engine.listRecords('catches')

    deviceB.saveCatch(12.5)
    await syncInOrder(deviceB, deviceA)

    expect([catches, deviceA.engine.listRecords('catches')]).toMatchObject([[], [{ weightKg: 12.5 }]])
  })
})

describe('subscribe', () => {
  it('reports the pending count after an edit and after its push', async () => {
    await deviceA.sync()
    const counts = []
    deviceA.engine.subscribe(() => counts.push(deviceA.engine.countPendingEdits()))

    deviceA.saveCatch(12.5)
    await deviceA.sync()

    expect(counts).toEqual([1, 0])
  })

  it('does not call a listener that unsubscribed', () => {
    const listener = vi.fn()
    const unsubscribe = deviceA.engine.subscribe(listener)

    unsubscribe()
    deviceA.saveCatch(12.5)

    expect(listener).not.toHaveBeenCalled()
  })
})

it('isDownloadComplete is false until the last page arrives', async () => {
  deviceB.saveCatches(501)
  const values = [deviceA.engine.isDownloadComplete()]
  deviceA.engine.subscribe(() => values.push(deviceA.engine.isDownloadComplete()))

  await syncInOrder(deviceB, deviceA)

  expect(values).toEqual([false, false, true])
})

describe('with 20,000 catches stored in format version 1', () => {
  beforeEach(() => {
    for (let index = 1; index <= 20_000; index++) {
      const id = buildId(index)
      deviceA.storage.set(
        `catches/synced/${id}`,
        `{"formatVersion":1,"updatedAt":"2027-01-08T01:00:00.000Z","record":{"tripId":null,"species":"Squid",
          "weightKg":4,"count":null,"caughtAt":"2027-01-08T01:00:00.000Z","lat":null,"lon":null,"notes":null,
          "id":"${id}","updatedAt":"2027-01-08T01:00:00.000Z"}}`
      )
    }
  })

  it('lists every catch', () => {
    deviceA.restart()

    expect(deviceA.listWeights()).toEqual(Array(20_000).fill(4))
  })

  it('reads no catch to open, list trips and sync', async () => {
    const getString = vi.spyOn(deviceA.storage, 'getString')

    deviceA.restart()
    deviceA.engine.listRecords('trips')

    expect(await deviceA.sync()).toBe(true)
    expect(getString.mock.calls).toEqual([['sync-metadata']])
  })

  it.each([1, 20_001])('writes one key to save catch number %i', index => {
    const set = vi.spyOn(deviceA.storage, 'set')
    deviceA.restart()

    deviceA.saveCatch(12.5, buildId(index))

    expect(set.mock.calls.map(([key]) => key)).toEqual([`catches/pending/${buildId(index)}`])
  })
})
