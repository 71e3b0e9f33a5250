import { useLastUpdatedText } from './useLastUpdatedText'
import type { RequestState } from './useRequestState'

/** Returns "Last updated 4 min ago" for a header, or `undefined` while `StaleDataBar` shows the same age. */
export function useAgeSubtitle(result: { requestState: RequestState; updatedAt: number | null }): string | undefined {
  const isShownInBar = result.requestState === 'offline' || result.requestState === 'failed'

  return useLastUpdatedText(isShownInBar ? null : result.updatedAt)
}
