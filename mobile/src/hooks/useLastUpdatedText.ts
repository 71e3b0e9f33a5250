import type { Timestamp } from '@chakara/domain/time/ist'
import { useTranslation } from 'react-i18next'

import { useCurrentTime } from './useCurrentTime'
import { useTimeFormat } from './useTimeFormat'

/** Returns "Last updated 4 min ago", with an age that advances, or `undefined` when `updatedAt` is `null`. */
export function useLastUpdatedText(updatedAt: Timestamp | null): string | undefined {
  const { t } = useTranslation()
  const { formatAge } = useTimeFormat()
  const currentTime = useCurrentTime()

  return updatedAt === null ? undefined : t('common.lastUpdated', { age: formatAge(updatedAt, currentTime) })
}
