import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { RegionId } from '@chakara/domain/regions/regions'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import type { StoredResponse } from '@infrastructure/cache/responseCache'
import { useQueries, type UseQueryResult } from '@tanstack/react-query'

import { type RequestState, useRequestState } from './useRequestState'
import { useSession } from './useSession'

export type AdvisoriesResult = {
  /** Published advisories of any validity. Filter them with the rules in `advisories/validity`. */
  advisories: Advisory[]
  /** When the first region was last confirmed by the server, or `null` when it was never downloaded. */
  receivedAt: number | null
  /** The earliest such time among all regions, or `null` when any of them was never downloaded. */
  oldestReceivedAt: number | null
  /** The earliest such time among the downloaded regions, for "Last updated". */
  updatedAt: number | null
  requestState: RequestState
  refresh: () => Promise<unknown>
}

type RegionResult = UseQueryResult<StoredResponse<{ advisories: Advisory[] }>>
type RegionStatus = Pick<RegionResult, 'error' | 'isFetching' | 'refetch'> & { receivedAt: number | null }

/** `useQueries` shares the structure of this result, so `advisories` keeps its identity until its content changes. */
function combineResults(results: RegionResult[]): { advisories: Advisory[]; statuses: RegionStatus[] } {
  return {
    advisories: results.flatMap(result => result.data?.body.advisories ?? []),
    statuses: results.map(({ data, error, isFetching, refetch }) => ({
      error,
      isFetching,
      refetch,
      receivedAt: data?.receivedAt ?? null
    }))
  }
}

export function useAdvisories(regionIds: readonly RegionId[]): AdvisoriesResult {
  const session = useSession()
  const { advisories, statuses } = useQueries({
    queries: regionIds.map(regionId => createAdvisoryQuery(session, regionId)),
    combine: combineResults
  })
  const receiptTimes = statuses.flatMap(status => status.receivedAt ?? [])
  const updatedAt = receiptTimes.length > 0 ? Math.min(...receiptTimes) : null

  return {
    advisories,
    receivedAt: statuses[0]?.receivedAt ?? null,
    oldestReceivedAt: receiptTimes.length === statuses.length ? updatedAt : null,
    updatedAt,
    requestState: useRequestState(statuses),
    refresh: () => Promise.all(statuses.map(status => status.refetch()))
  }
}
