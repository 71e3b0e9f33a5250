import { classifyFailure, getErrorStatus } from '@infrastructure/api/apiErrors'
import { readStoredResponse, type ResponseCache, type StoredQuery } from '@infrastructure/cache/responseCache'

/** True when every further request would fail too. */
function isTerminalFailure(error: unknown): boolean {
  return classifyFailure(error) === 'unreachable' || getErrorStatus(error) === 401
}

/** Waits until no query is fetching, and requests `query` unless it is fresh. Returns the stored body. */
export async function fetchWhenIdle<Body>(cache: ResponseCache, query: StoredQuery<Body>): Promise<Body | undefined> {
  const { queryClient } = cache
  // The first iteration always yields, so that the effects of the same render start their requests first.
  do {
    const runningQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })
    await Promise.allSettled(runningQueries.map(({ promise }) => promise))
  } while (queryClient.isFetching() > 0)

  try {
    await queryClient.query(query)
  } catch (error) {
    if (isTerminalFailure(error)) throw error
  }

  return readStoredResponse(cache, query)?.body
}

/** Handles the rejection of a sequence of `fetchWhenIdle` calls. The next prefetch repeats the sequence. */
export function ignoreTerminalFailure(error: unknown): void {
  if (!isTerminalFailure(error)) throw error
}
