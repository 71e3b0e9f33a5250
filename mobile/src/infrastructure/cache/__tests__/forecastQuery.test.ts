import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { buildForecast, MUNAMBAM, TEST_TIME } from '@testSupport/fixtures'

import { createForecastQuery, findStoredForecast } from '../forecastQuery'
import { listStoredKeys } from '../responseEviction'
import { createTestCache, listRequestUrls, restartCache } from './testCache'

let cache

function fetchForecast(position, currentTime = TEST_TIME) {
  jest.setSystemTime(currentTime)

  return cache.queryClient.query(createForecastQuery(cache, position))
}

beforeEach(() => {
  jest.useFakeTimers()
  cache = createTestCache(({ lat, lon }) => buildForecast({ lat: Number(lat), lon: Number(lon) }, TEST_TIME))
})

describe('createForecastQuery', () => {
  it('sends the cell instead of the position', async () => {
    await fetchForecast({ lat: 10.182, lon: 76.172 })

    expect(listRequestUrls(cache)).toEqual(['/weather?lat=10.2&lon=76.15'])
  })

  it.each([
    ['no request before', HOUR_MS - 1, 1],
    ['a request at', HOUR_MS, 2]
  ])('sends %s expiresAt', async (_description, elapsedMs, expectedCount) => {
    await fetchForecast(MUNAMBAM, TEST_TIME + 40 * MINUTE_MS)

    await fetchForecast(MUNAMBAM, TEST_TIME + elapsedMs)

    expect(cache.api.get).toHaveBeenCalledTimes(expectedCount)
  })

  it("sends a request after an hour when the phone's clock is a day behind", async () => {
    await fetchForecast(MUNAMBAM, TEST_TIME - DAY_MS)

    await fetchForecast(MUNAMBAM, TEST_TIME - DAY_MS + HOUR_MS)

    expect(cache.api.get).toHaveBeenCalledTimes(2)
  })

  it('evicts the first forecast when it stores the 61st', async () => {
    for (let lat = 0; lat <= 60; lat++) await fetchForecast({ lat, lon: 70 })

    expect(listStoredKeys(cache, 'forecast:')).toHaveLength(60)
    expect(findStoredForecast(cache, { lat: 0, lon: 70 })).toBeNull()
  })
})

describe('findStoredForecast', () => {
  beforeEach(async () => {
    await fetchForecast({ lat: 10, lon: 76 })
    await fetchForecast({ lat: 10.5, lon: 76 })
  })

  it('returns the nearest forecast', () => {
    expect(findStoredForecast(restartCache(cache), { lat: 10.2, lon: 76 }).lat).toBe(10)
  })

  it('skips a corrupt forecast', () => {
    cache.cacheStorage.set('forecast:10,76', '{')

    expect(findStoredForecast(restartCache(cache), { lat: 10.2, lon: 76 }).lat).toBe(10.5)
  })

  it("returns the forecast of the position's own cell when the index is corrupt", () => {
    cache.cacheStorage.set('forecast-index', '{')

    expect(findStoredForecast(restartCache(cache), { lat: 10.01, lon: 76 }).lat).toBe(10)
  })
})
