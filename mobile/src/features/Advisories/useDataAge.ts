import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useLastUpdatedText } from '@hooks/useLastUpdatedText'

/** `subtitle` is `undefined` while `StaleDataBar` shows the same age. */
export function useDataAge(result: AdvisoriesResult): { updatedAt: number | null; subtitle: string | undefined } {
  const updatedAt = result.oldestReceivedAt ?? result.receivedAt
  const lastUpdatedText = useLastUpdatedText(updatedAt)
  const isStale = result.requestState === 'offline' || result.requestState === 'failed'

  return { updatedAt, subtitle: isStale ? undefined : lastUpdatedText }
}
