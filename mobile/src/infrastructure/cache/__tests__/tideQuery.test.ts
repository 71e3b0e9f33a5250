import { DAY_MS } from '@chakara/domain/time/durations'
import { TEST_TIME } from '@testSupport/fixtures'

import { listStoredKeys } from '../responseEviction'
import { createTideQuery } from '../tideQuery'
import { createTestCache, listRequestUrls } from './testCache'

let cache

function fetchAfter(elapsedMs, query) {
  jest.setSystemTime(TEST_TIME + elapsedMs)

  return cache.queryClient.query(query)
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_TIME })
  cache = createTestCache(() => ({ events: [] }))
})

describe('createTideQuery', () => {
  it('requests 49 days from yesterday, once a day', async () => {
    const query = createTideQuery(cache, 'kochi')

    for (const elapsedMs of [0, DAY_MS - 1, DAY_MS]) await fetchAfter(elapsedMs, query)

    expect(listRequestUrls(cache)).toEqual([
      '/tides?station=kochi&date=2027-01-07&days=49',
      '/tides?station=kochi&date=2027-01-08&days=49'
    ])
  })

  it('evicts the first station when it stores the 31st', async () => {
    for (let index = 0; index <= 30; index++) await fetchAfter(index, createTideQuery(cache, `station-${index}`))

    expect(listStoredKeys(cache, 'tides:')).toHaveLength(30)
    expect(listStoredKeys(cache, 'tides:')).not.toContain('tides:station-0')
  })
})
