import { createMemoryStorage } from '../../../../../dev/standIns/memoryStorage'
import { createQueryClient } from '../responseCache'

/** `buildBody` receives the query parameters of a request and returns the body of its 200 response. */
export function createTestCache(buildBody) {
  const get = jest.fn(async url => {
    const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]))

    return { status: 200, data: buildBody(query), headers: { etag: '"1"' } }
  })

  return { api: { get }, cacheStorage: createMemoryStorage(), queryClient: createQueryClient() }
}

/** Returns a cache with the same storage and nothing in memory. */
export function restartCache(cache) {
  return { ...cache, queryClient: createQueryClient() }
}

export function listRequestUrls(cache) {
  return cache.api.get.mock.calls.map(([url]) => url)
}
