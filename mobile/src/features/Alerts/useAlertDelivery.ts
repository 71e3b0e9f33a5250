import { MINUTE_MS } from '@chakara/domain/time/durations'
import { waitUntilIdle } from '@features/Offline/idleRequests'
import { useAppServices } from '@hooks/useAppServices'
import { useIsForeground } from '@hooks/useIsForeground'
import { useOnlineEffect } from '@hooks/useOnlineEffect'
import { useSession } from '@hooks/useSession'
import { createStoredValue } from '@infrastructure/storage/storedValue'
import type { AppServices } from '@stores/appServices'
import type { UserSession } from '@stores/userSession'
import { type Href, router } from 'expo-router'
import { useEffect } from 'react'
import { z } from 'zod'

import { cancelExpiredAlerts, collectAlerts } from './alertCollection'
import { refreshAdvisories } from './alertRequests'
import { getAlertStore } from './alertStore'

const COLLECTION_INTERVAL_MS = 5 * MINUTE_MS

/** Asks after the first sign-in on a phone, so that a user who never opens Settings still gets warnings. */
async function requestInitialPermission(services: AppServices, session: UserSession): Promise<void> {
  const { deviceStorage, notificationService } = services
  const wasRequested = createStoredValue(deviceStorage, 'wasNotificationPermissionRequested', z.boolean())
  if (wasRequested.read() || (await notificationService.checkPermission())) return

  await notificationService.requestPermission()
  wasRequested.write(true)
  await collectAlerts(services, session)
}

function openAlert(session: UserSession, alertId: string): void {
  const store = getAlertStore(session)
  const { shownAlerts } = store.getState()
  const alert = shownAlerts.find(({ id }) => id === alertId)
  // Android reports a press again when it restores the app from the recent apps.
  if (!alert || alert.isOpened) return

  store.setState({ shownAlerts: shownAlerts.map(entry => (entry === alert ? { ...alert, isOpened: true } : entry)) })
  void refreshAdvisories(session, alert.region)
  router.push(alert.url as Href)
}

export function useAlertDelivery(): void {
  const services = useAppServices()
  const { notificationService, sessionStore } = services
  const session = useSession()
  const isForeground = useIsForeground()

  useOnlineEffect(
    () => waitUntilIdle(session.queryClient).then(() => collectAlerts(services, session)),
    COLLECTION_INTERVAL_MS
  )

  useEffect(() => void requestInitialPermission(services, session), [services, session])

  useEffect(() => {
    if (isForeground) void cancelExpiredAlerts(services, session)
  }, [isForeground, services, session])

  useEffect(() => notificationService.watchPresses(id => openAlert(session, id)), [notificationService, session])

  useEffect(
    () =>
      sessionStore.subscribe(state => {
        if (!state.session) void notificationService.cancelAllNotifications()
      }),
    [notificationService, sessionStore]
  )
}
