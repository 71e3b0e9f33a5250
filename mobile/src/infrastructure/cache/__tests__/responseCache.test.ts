import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'
import { TEST_TIME } from '@testSupport/fixtures'
import { z } from 'zod'

import { createStoredQuery, readStoredResponse } from '../responseCache'
import { createTestCache, restartCache } from './testCache'

let cache

function createQuery(queryCache) {
  return createStoredQuery(queryCache, {
    key: 'depth',
    url: '/depth',
    bodySchema: z.object({ depthM: z.number() }),
    getExpiryTime: response => response.receivedAt + HOUR_MS
  })
}

function fetchAfterRestart(elapsedMs) {
  jest.setSystemTime(TEST_TIME + elapsedMs)
  cache = restartCache(cache)

  return cache.queryClient.query(createQuery(cache))
}

function readAfterRestart() {
  cache = restartCache(cache)

  return readStoredResponse(cache, createQuery(cache))
}

beforeEach(async () => {
  jest.useFakeTimers()
  cache = createTestCache(() => ({ depthM: 32 }))
  await fetchAfterRestart(0)
  cache.api.get.mockClear()
})

describe('a stored query', () => {
  it('keeps its response for 400 days', () => {
    jest.setSystemTime(TEST_TIME + 400 * DAY_MS)

    expect(readAfterRestart()).toEqual({ body: { depthM: 32 }, etag: '"1"', receivedAt: TEST_TIME })
  })

  it('sends no request before the expiry time', async () => {
    await fetchAfterRestart(HOUR_MS - 1)

    expect(cache.api.get).not.toHaveBeenCalled()
  })

  it('sends the stored ETag at the expiry time', async () => {
    await fetchAfterRestart(HOUR_MS)

    expect(cache.api.get.mock.lastCall[1].headers).toEqual({ 'If-None-Match': '"1"' })
  })

  it('sends a request after the clock was set back', async () => {
    await fetchAfterRestart(-DAY_MS)

    expect(cache.api.get).toHaveBeenCalledTimes(1)
  })

  it('keeps the body and updates receivedAt on status 304', async () => {
    cache.api.get.mockResolvedValue({ status: 304, data: '', headers: {} })

    await fetchAfterRestart(DAY_MS)

    expect(readAfterRestart()).toEqual({ body: { depthM: 32 }, etag: '"1"', receivedAt: TEST_TIME + DAY_MS })
  })

  it('keeps the stored body when a response has another structure', async () => {
    cache.api.get.mockResolvedValue({ status: 200, data: '<html>Recharge now</html>', headers: {} })

    await expect(fetchAfterRestart(DAY_MS)).rejects.toThrow('expected object')

    expect(readAfterRestart().body).toEqual({ depthM: 32 })
  })

  it.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['an unknown version', '{"formatVersion":99,"value":{"body":{"depthM":5},"etag":"a","receivedAt":1}}'],
    ['an invalid body', '{"formatVersion":1,"value":{"body":[],"etag":"a","receivedAt":1}}']
  ])('sends a request without an ETag when storage holds %s', async (_description, text) => {
    cache.cacheStorage.set('depth', text)

    await fetchAfterRestart(0)

    expect(cache.api.get.mock.lastCall[1].headers['If-None-Match']).toBeUndefined()
  })
})
