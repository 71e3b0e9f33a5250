import type { Advisory, AdvisoryType } from '@chakara/domain/advisories/advisory'
import type { Alert, AlertKind } from '@chakara/domain/alerts/alert'
import { DAY_MS } from '@chakara/domain/time/durations'
import { toEpochMs } from '@chakara/domain/time/ist'
import type { LocalNotification } from '@infrastructure/notifications/NotificationService'
import type { TFunction } from 'i18next'

const ADVISORY_TYPE_BY_KIND: Record<AlertKind, AdvisoryType> = { pfz: 'pfz', high_bloom: 'bloom', warning: 'warning' }

const DEFAULT_LIFETIME_MS = DAY_MS

/**
 * Returns the latest `validTo` of the alert's advisories, or 0 when all of them were withdrawn. `advisories` is the
 * region's current list, or `null` when its download failed.
 */
export function calculateAlertExpiry(alert: Alert, advisories: Advisory[] | null, currentTime: number): number {
  if (alert.kind === null || advisories === null) return currentTime + DEFAULT_LIFETIME_MS

  const alertAdvisories = advisories.filter(({ id }) => alert.advisoryIds.includes(id))

  return Math.max(0, ...alertAdvisories.map(({ validTo }) => toEpochMs(validTo)))
}

export function buildAlertUrl({ kind, region, advisoryIds }: Alert): string {
  if (kind === null) return `/advisories?region=${region}`
  if (advisoryIds.length === 1) return `/advisories/${advisoryIds[0]}?region=${region}`

  return `/advisories?type=${ADVISORY_TYPE_BY_KIND[kind]}&region=${region}`
}

export function buildNotification(t: TFunction, alert: Alert, expiresAt: number): LocalNotification {
  const { id, kind, region, advisoryIds } = alert
  const isUrgent = kind !== 'pfz'
  const channelId = isUrgent ? 'warnings' : 'zones'

  return {
    id,
    title: kind ? t(`alerts.notification.${kind}.title`, { count: advisoryIds.length }) : alert.title,
    body: kind ? t(`alerts.notification.${kind}.body`, { region: t(`regions.${region}`) }) : alert.body,
    channel: { id: channelId, name: t(`alerts.channels.${channelId}`), isUrgent },
    expiresAt
  }
}
