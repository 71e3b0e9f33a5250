import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { RegionId } from '@chakara/domain/regions/regions'
import { useSession } from '@hooks/useSession'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { useQueries } from '@tanstack/react-query'

/** Observes the stored advisories of `regionIds` and sends no request. */
export function useStoredAdvisories(regionIds: readonly RegionId[]): Advisory[] {
  const session = useSession()

  return useQueries({
    queries: regionIds.map(regionId => ({ ...createAdvisoryQuery(session, regionId), enabled: false })),
    combine: results => results.flatMap(result => result.data?.body.advisories ?? [])
  })
}
