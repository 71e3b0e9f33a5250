import type { Alert } from '@chakara/domain/alerts/alert'
import type { AppServices } from '@stores/appServices'
import type { UserSession } from '@stores/userSession'

import { buildAlertUrl, buildNotification, calculateAlertExpiry } from './alertContent'
import { fetchValidAlerts, refreshAdvisories, registerSubscription } from './alertRequests'
import { getAlertStore, type ShownAlert } from './alertStore'

const latestRunBySession = new WeakMap<UserSession, Promise<void>>()

function isExpired({ expiresAt }: ShownAlert): boolean {
  return expiresAt < Date.now()
}

async function cancelAlerts({ notificationService }: AppServices, alerts: ShownAlert[]): Promise<void> {
  await Promise.all(alerts.map(({ id }) => notificationService.cancelNotification(id)))
}

/** Needs no network. iOS keeps a notification on display until the app cancels it. */
export function cancelExpiredAlerts(services: AppServices, session: UserSession): Promise<void> {
  return cancelAlerts(services, getAlertStore(session).getState().shownAlerts.filter(isExpired))
}

async function showAlert(services: AppServices, session: UserSession, alert: Alert): Promise<void> {
  // The advisories are stored first, so that a later press works offline. A failed download must not delay a warning.
  const advisories = await refreshAdvisories(session, alert.region)
  const expiresAt = calculateAlertExpiry(alert, advisories, Date.now())
  const shownAlert = { id: alert.id, region: alert.region, url: buildAlertUrl(alert), expiresAt, isOpened: false }
  if (isExpired(shownAlert) || services.sessionStore.getState().session !== session) return

  await services.notificationService.showNotification(buildNotification(services.i18n.t, alert, expiresAt))
  getAlertStore(session).setState(({ shownAlerts }) => ({ shownAlerts: [...shownAlerts, shownAlert] }))
}

async function runCollection(services: AppServices, session: UserSession): Promise<void> {
  await registerSubscription(session)
  if (!(await services.notificationService.checkPermission())) return

  const validAlerts = await fetchValidAlerts(session)
  const validIds = new Set(validAlerts.map(({ id }) => id))
  const store = getAlertStore(session)
  const { shownAlerts } = store.getState()
  const shownIds = new Set(shownAlerts.map(({ id }) => id))
  const invalidAlerts = shownAlerts.filter(({ id }) => !validIds.has(id))
  const newAlerts = validAlerts.filter(({ id }) => !shownIds.has(id))

  await cancelAlerts(services, invalidAlerts)
  // An entry stays until it expires, because its alert returns when the user subscribes to that region again.
  store.setState(state => ({
    shownAlerts: state.shownAlerts.filter(alert => validIds.has(alert.id) || !isExpired(alert))
  }))
  await Promise.allSettled(newAlerts.map(alert => showAlert(services, session, alert)))
}

/**
 * Sends a changed subscription, shows the new alerts and cancels those that are no longer valid. Runs are sequential,
 * so overlapping calls cannot show an alert twice. Never rejects: the next call repeats what failed.
 */
export function collectAlerts(services: AppServices, session: UserSession): Promise<void> {
  const previousRun = latestRunBySession.get(session) ?? Promise.resolve()
  const run = previousRun.then(() => runCollection(services, session)).catch(() => {})
  latestRunBySession.set(session, run)

  return run
}
