import { afterEach, beforeEach, expect, it, vi } from 'vitest'

import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage'
import { buildCatch, buildId } from '../../../../domain/src/records/__tests__/builders'
import { createSyncEngine } from '../../../../mobile/src/infrastructure/sync/syncEngine'

const emptyResponse = {
  results: [],
  changes: [],
  cursor: 0,
  hasMore: false,
  checkpointId: null,
  isReset: false,
  serverTime: '1970-01-01T00:00:00Z'
}
let engine, respond, requestSeconds

beforeEach(() => {
  vi.useFakeTimers({ now: 0 })
  vi.spyOn(Math, 'random').mockReturnValue(0)
  requestSeconds = []
  respond = () => Promise.reject(new Error('The device is offline'))
  engine = createSyncEngine({
    storage: createMemoryStorage(),
    postSync() {
      requestSeconds.push(Date.now() / 1000)

      return respond()
    },
    getDeviceTime: Date.now
  })
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

function advanceSeconds(seconds) {
  return vi.advanceTimersByTimeAsync(seconds * 1000)
}

it('starts one sync for edits in the same tick', async () => {
  engine.saveRecord('catches', buildId(1), buildCatch())
  engine.saveRecord('catches', buildId(2), buildCatch())
  await advanceSeconds(1)

  expect(requestSeconds).toEqual([0])
})

it('runs one more sync after the running one for all requests made during it', async () => {
  respond = () => new Promise(resolve => setTimeout(resolve, 10_000, emptyResponse))

  for (let index = 0; index < 3; index++) {
    engine.requestSync()
    await advanceSeconds(1)
  }
  await advanceSeconds(60)

  expect(requestSeconds).toEqual([0, 10])
})

it('doubles the retry delay from 2 s up to 300 s', async () => {
  engine.requestSync()
  await advanceSeconds(1200)

  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110])
})

it('replaces a scheduled retry with a requested sync', async () => {
  engine.requestSync()
  await advanceSeconds(3)
  respond = async () => emptyResponse

  engine.requestSync()
  await advanceSeconds(600)

  expect(requestSeconds).toEqual([0, 2, 3])
})

it('resets the retry delay after a success', async () => {
  respond = async () => (Date.now() === 6000 ? emptyResponse : Promise.reject(new Error('The device is offline')))
  engine.requestSync()
  await advanceSeconds(100)

  engine.requestSync()
  await advanceSeconds(3)

  expect(requestSeconds).toEqual([0, 2, 6, 100, 102])
})

it('resolves to false for a response that is not a sync response', async () => {
  respond = async () => '<html>Recharge your data pack</html>'

  expect(await engine.requestSync()).toBe(false)
})

it('sends no request after stop', async () => {
  await engine.requestSync()

  engine.stop()
  engine.requestSync()
  await advanceSeconds(600)

  expect(requestSeconds).toEqual([0])
})
