import type { Advisory } from '@chakara/domain/advisories/advisory'
import { getValidityState } from '@chakara/domain/advisories/validity'
import { countIstDaysBetween, formatIstTime } from '@chakara/domain/time/ist'
import { createTimeFormat } from '@locales/timeFormat'
import type { TFunction } from 'i18next'

// From the seventh day on, a weekday is ambiguous.
const MAX_WEEKDAY_OFFSET = 6

function formatValidityLimit(t: TFunction, timestamp: string, currentTime: number): string {
  const { formatWeekday, formatDateTime } = createTimeFormat(t)
  const dayOffset = countIstDaysBetween(currentTime, timestamp)
  if (dayOffset === 0) return formatIstTime(timestamp)
  if (dayOffset < 0 || dayOffset > MAX_WEEKDAY_OFFSET) return formatDateTime(timestamp)

  return `${formatWeekday(timestamp)} ${formatIstTime(timestamp)}`
}

/** Returns "until 23:59", "until Fri 23:30", "Starts Thu 06:00" or "Ended yesterday". */
export function formatValidity(
  t: TFunction,
  advisory: Pick<Advisory, 'validFrom' | 'validTo'>,
  currentTime: number
): string {
  const state = getValidityState(advisory, currentTime)
  const limit = state === 'upcoming' ? advisory.validFrom : advisory.validTo
  if (countIstDaysBetween(currentTime, limit) === -1) return t('advisories.validity.expiredYesterday')

  return t(`advisories.validity.${state}`, { time: formatValidityLimit(t, limit, currentTime) })
}
