import { READING_CHECK_INTERVAL_MS } from '@chakara/domain/navigation/readingAge'
import { useCurrentTime } from '@hooks/useCurrentTime'
import type { LivePosition } from '@hooks/useLivePosition'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useTranslation } from 'react-i18next'

/** Returns "Last known, 3 min ago" for a lost reading, and otherwise `null`. */
export function useLastKnownText({ state, reading }: LivePosition): string | null {
  const { t } = useTranslation()
  const { formatAge } = useTimeFormat()
  const currentTime = useCurrentTime(READING_CHECK_INTERVAL_MS)

  return state === 'lost' ? t('activeTrip.lastKnown', { age: formatAge(reading.measuredAt, currentTime) }) : null
}
