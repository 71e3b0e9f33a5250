import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { countIstDaysBetween, formatIstTime, type Timestamp, toEpochMs, toIstCalendar } from '@chakara/domain/time/ist'
import type { TFunction } from 'i18next'

import { NO_BREAK_SPACE } from './measurementFormat'

/** All results are in IST. */
export type TimeFormat = {
  /** "Wed" */
  formatWeekday: (timestamp: Timestamp) => string
  /** "Oct" */
  formatMonth: (timestamp: Timestamp) => string
  /** "7 Oct" */
  formatDayAndMonth: (timestamp: Timestamp) => string
  /** "Wed 7 Oct" */
  formatDate: (timestamp: Timestamp) => string
  /** "7 Oct, 04:00" */
  formatDateTime: (timestamp: Timestamp) => string
  /** "6 Oct, 16:00 to 7 Oct, 23:59" */
  formatTimeRange: (start: Timestamp, end: Timestamp) => string
  /** "Today", "Tomorrow", "Yesterday", "Wed 7 Oct", or "7 Oct 2025" in another year. */
  formatRelativeDate: (timestamp: Timestamp, currentTime: number) => string
  /** "Today, 04:40", "7 Oct, 04:00", or "7 Oct 2025, 04:00" in another year. */
  formatRelativeDateTime: (timestamp: Timestamp, currentTime: number) => string
  /** "23:59" today, "Fri 23:30" in the next six days, and otherwise "7 Oct, 04:00". */
  formatCompactTime: (timestamp: Timestamp, currentTime: number) => string
  /** "4 min ago" */
  formatAge: (timestamp: Timestamp, currentTime: number) => string
  /** "6 h 28 min" */
  formatDuration: (durationMs: number) => string
}

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS

function isInCurrentYear(timestamp: Timestamp, currentTime: number): boolean {
  return toIstCalendar(timestamp).year() === toIstCalendar(currentTime).year()
}

export function createTimeFormat(t: TFunction): TimeFormat {
  const weekdays = t('time.weekdays', { returnObjects: true })
  const months = t('time.months', { returnObjects: true })

  function formatUnbrokenDateTime(timestamp: Timestamp): string {
    return format.formatDateTime(timestamp).replaceAll(' ', NO_BREAK_SPACE)
  }

  const format: TimeFormat = {
    formatWeekday: timestamp => weekdays[toIstCalendar(timestamp).day()]!,
    formatMonth: timestamp => months[toIstCalendar(timestamp).month()]!,
    formatDayAndMonth: timestamp => `${toIstCalendar(timestamp).date()} ${format.formatMonth(timestamp)}`,
    formatDate: timestamp => `${format.formatWeekday(timestamp)} ${format.formatDayAndMonth(timestamp)}`,
    formatDateTime: timestamp => `${format.formatDayAndMonth(timestamp)}, ${formatIstTime(timestamp)}`,
    formatTimeRange: (start, end) =>
      t('time.range', { start: formatUnbrokenDateTime(start), end: formatUnbrokenDateTime(end) }),

    formatRelativeDate(timestamp, currentTime) {
      const dayOffset = countIstDaysBetween(currentTime, timestamp)
      if (dayOffset === 0) return t('time.today')
      if (dayOffset === 1) return t('time.tomorrow')
      if (dayOffset === -1) return t('time.yesterday')

      return isInCurrentYear(timestamp, currentTime)
        ? format.formatDate(timestamp)
        : `${format.formatDayAndMonth(timestamp)} ${toIstCalendar(timestamp).year()}`
    },

    formatRelativeDateTime(timestamp, currentTime) {
      const isNamedDay = Math.abs(countIstDaysBetween(currentTime, timestamp)) <= 1
      if (!isNamedDay && isInCurrentYear(timestamp, currentTime)) return format.formatDateTime(timestamp)

      return `${format.formatRelativeDate(timestamp, currentTime)}, ${formatIstTime(timestamp)}`
    },

    formatCompactTime(timestamp, currentTime) {
      const dayOffset = countIstDaysBetween(currentTime, timestamp)
      if (dayOffset === 0) return formatIstTime(timestamp)
      if (dayOffset < 0 || dayOffset >= weekdays.length) return format.formatDateTime(timestamp)

      return `${format.formatWeekday(timestamp)} ${formatIstTime(timestamp)}`
    },

    formatAge(timestamp, currentTime) {
      const ageMs = currentTime - toEpochMs(timestamp)
      // A time in the future means that the phone's clock is wrong and the age is unknown.
      if (ageMs < -MAX_CLOCK_SKEW_MS) return format.formatDateTime(timestamp)
      if (ageMs < MINUTE_MS) return t('time.age.justNow')
      if (ageMs < HOUR_MS) return t('time.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) })
      // Hours continue to 47, because "1 day ago" would halve that age.
      if (ageMs < 2 * DAY_MS) return t('time.age.hours', { count: Math.floor(ageMs / HOUR_MS) })

      return t('time.age.days', { count: Math.floor(ageMs / DAY_MS) })
    },

    formatDuration(durationMs) {
      const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS))
      const hours = Math.floor(totalMinutes / 60)
      if (hours === 0) return t('time.duration.minutes', { minutes: totalMinutes })
      if (hours < 24) return t('time.duration.hours', { hours, minutes: String(totalMinutes % 60).padStart(2, '0') })

      return t('time.duration.days', { count: Math.floor(hours / 24), hours: hours % 24 })
    }
  }

  return format
}
