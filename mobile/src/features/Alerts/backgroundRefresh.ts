import { sendStoredReports } from '@features/Diagnostics/reportQueue'
import { prefetchOfflineData } from '@features/Offline/prefetchOfflineData'
import type { AppServices } from '@stores/appServices'

import { cancelExpiredAlerts, collectAlerts } from './alertCollection'

/** The work of the background task. No component is mounted, and a failed step does not stop the others. */
export async function runBackgroundRefresh(services: AppServices): Promise<void> {
  const { sessionStore, notificationService } = services
  const { session, refreshAccessToken } = sessionStore.getState()
  if (!session?.profileStore.getState().profile) return

  await Promise.allSettled([
    cancelExpiredAlerts(services, session),
    collectAlerts(services, session),
    prefetchOfflineData(session),
    session.syncEngine.requestSync(),
    refreshAccessToken(),
    sendStoredReports(services, session)
  ])
  // A 401 ends the session.
  if (!sessionStore.getState().session) await notificationService.cancelAllNotifications()
}
