import { classifyFailure, getErrorStatus } from '@infrastructure/api/apiErrors'
import { readStoredResponse, type ResponseCache, type StoredQuery } from '@infrastructure/cache/responseCache'
import type { QueryClient } from '@tanstack/react-query'

/** True when every further request would fail too. */
function isTerminalFailure(error: unknown): boolean {
  return classifyFailure(error) === 'unreachable' || getErrorStatus(error) === 401
}

/** Resolves when no query is fetching. A request that is sent then does not delay the visible screen on a weak link. */
export async function waitUntilIdle(queryClient: QueryClient): Promise<void> {
  // The first iteration always yields, so that the effects of the same render start their requests first.
  do {
    const runningQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })
    await Promise.allSettled(runningQueries.map(({ promise }) => promise))
  } while (queryClient.isFetching() > 0)
}

/** Waits until no query is fetching, and requests `query` unless it is fresh. Returns the stored body. */
export async function fetchWhenIdle<Body>(cache: ResponseCache, query: StoredQuery<Body>): Promise<Body | undefined> {
  await waitUntilIdle(cache.queryClient)
  try {
    await cache.queryClient.query(query)
  } catch (error) {
    if (isTerminalFailure(error)) throw error
  }

  return readStoredResponse(cache, query)?.body
}

/** Handles the rejection of a sequence of `fetchWhenIdle` calls. The next prefetch repeats the sequence. */
export function ignoreTerminalFailure(error: unknown): void {
  if (!isTerminalFailure(error)) throw error
}
