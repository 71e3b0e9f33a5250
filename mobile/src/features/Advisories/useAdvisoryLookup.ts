import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { RegionId } from '@chakara/domain/regions/regions'
import { type AdvisoriesResult, useAdvisories } from '@hooks/useAdvisories'
import { useEffect, useEffectEvent, useState } from 'react'

export type MissingState = 'loading' | 'notDownloaded' | 'withdrawn'

/** `missingState` applies while `advisory` is `undefined`. */
type AdvisoryLookup = { advisory: Advisory | undefined; missingState: MissingState; result: AdvisoriesResult }

function getMissingState({ requestState, receivedAt }: AdvisoriesResult, isRequested: boolean): MissingState {
  if (requestState === 'offline' || requestState === 'failed') return 'notDownloaded'

  return isRequested && receivedAt !== null ? 'withdrawn' : 'loading'
}

/** A notification can be newer than a stored list that is still fresh, so an unknown `id` always causes a request. */
export function useAdvisoryLookup(id: string, regionId: RegionId): AdvisoryLookup {
  const result = useAdvisories([regionId])
  const advisory = result.advisories.find(candidate => candidate.id === id)
  const [requestedId, setRequestedId] = useState<string>()
  const refreshIfMissing = useEffectEvent(async () => advisory ?? result.refresh())

  useEffect(() => {
    void refreshIfMissing().then(() => setRequestedId(id))
  }, [id])

  return { advisory, missingState: getMissingState(result, requestedId === id), result }
}
