import {
  type Advisory,
  ADVISORY_STATUSES,
  type AdvisoryInput,
  type AdvisoryStatus
} from '@chakara/domain/advisories/advisory'
import { REGION_IDS } from '@chakara/domain/regions/regions'
import { MINUTE_MS } from '@chakara/domain/time/durations'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import type { ResponseCache } from '@infrastructure/cache/responseCache'
import type { UseQueryOptions } from '@tanstack/react-query'

/** The lists stay in memory only: no editor action works offline. */
export function createEditorListQuery({ api }: ResponseCache, status: AdvisoryStatus): UseQueryOptions<Advisory[]> {
  return {
    queryKey: ['editor-advisories', status],
    queryFn: async () => (await api.get<{ advisories: Advisory[] }>(`/advisories?status=${status}`)).data.advisories,
    staleTime: MINUTE_MS,
    refetchOnMount: 'always'
  }
}

/** Applies `changed` to the editor's lists before they reload, so that they are correct also when the reload fails. */
function updateCachedLists(cache: ResponseCache, changed: Advisory[]): void {
  const { queryClient } = cache
  for (const status of ADVISORY_STATUSES) {
    const { queryKey } = createEditorListQuery(cache, status)
    queryClient.setQueryData<Advisory[]>(queryKey, cached => {
      if (!cached) return undefined

      const advisoriesById = new Map([...cached, ...changed].map(advisory => [advisory.id, advisory]))

      return [...advisoriesById.values()].filter(advisory => advisory.status === status)
    })
    void queryClient.invalidateQueries({ queryKey })
  }
  // An edit can move an advisory out of a region that `changed` does not name.
  for (const regionId of REGION_IDS) {
    void queryClient.invalidateQueries({ queryKey: createAdvisoryQuery(cache, regionId).queryKey, refetchType: 'all' })
  }
}

function listIds(advisories: Advisory[]): string[] {
  return advisories.map(advisory => advisory.id)
}

function replaceStatus(advisories: Advisory[], status: AdvisoryStatus): Advisory[] {
  return advisories.map(advisory => ({ ...advisory, status }))
}

/** A repeated call with the same `id` updates that advisory, so a retry adds no duplicate. */
export async function createAdvisory(cache: ResponseCache, id: string, input: AdvisoryInput): Promise<Advisory> {
  const { data } = await cache.api.post<Advisory>('/advisories', { ...input, id })
  updateCachedLists(cache, [data])

  return data
}

export async function updateAdvisory(cache: ResponseCache, id: string, input: AdvisoryInput): Promise<Advisory> {
  const { data } = await cache.api.put<Advisory>(`/advisories/${id}`, input)
  updateCachedLists(cache, [data])

  return data
}

/** The server withdraws `superseded` in the same transaction. */
export async function publishAdvisories(
  cache: ResponseCache,
  advisories: Advisory[],
  superseded: Advisory[]
): Promise<void> {
  await cache.api.post('/advisories/publish', { ids: listIds(advisories), withdrawIds: listIds(superseded) })
  updateCachedLists(cache, [...replaceStatus(advisories, 'published'), ...replaceStatus(superseded, 'withdrawn')])
}

export async function withdrawAdvisories(cache: ResponseCache, advisories: Advisory[]): Promise<void> {
  await cache.api.post('/advisories/withdraw', { ids: listIds(advisories) })
  updateCachedLists(cache, replaceStatus(advisories, 'withdrawn'))
}
