import type { Advisory } from '@chakara/domain/advisories/advisory'
import { getValidityState } from '@chakara/domain/advisories/validity'
import { countIstDaysBetween } from '@chakara/domain/time/ist'
import { createTimeFormat } from '@locales/timeFormat'
import type { TFunction } from 'i18next'

/** Returns "until 23:59", "until Fri 23:30", "Starts Thu 06:00" or "Ended yesterday". */
export function formatValidity(
  t: TFunction,
  advisory: Pick<Advisory, 'validFrom' | 'validTo'>,
  currentTime: number
): string {
  const state = getValidityState(advisory, currentTime)
  const limit = state === 'upcoming' ? advisory.validFrom : advisory.validTo
  if (countIstDaysBetween(currentTime, limit) === -1) return t('advisories.validity.expiredYesterday')

  return t(`advisories.validity.${state}`, { time: createTimeFormat(t).formatCompactTime(limit, currentTime) })
}
