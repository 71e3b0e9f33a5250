import { classifyFailure } from '@infrastructure/api/apiErrors'

import { useIsOnline } from './useIsOnline'

/** The state of the latest request. Stored data can exist in every state. */
export type RequestState = 'fetching' | 'succeeded' | 'offline' | 'failed'

export function useRequestState(queries: readonly { error: unknown; isFetching: boolean }[]): RequestState {
  const isOnline = useIsOnline()
  const error = queries.find(query => query.error)?.error

  if (!isOnline) return 'offline'
  if (error) return classifyFailure(error) === 'unreachable' ? 'offline' : 'failed'

  return queries.some(query => query.isFetching) ? 'fetching' : 'succeeded'
}
