import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { useAlertDelivery } from '@features/Alerts/useAlertDelivery'
import { waitUntilIdle } from '@features/Offline/idleRequests'
import { useOfflinePrefetch } from '@features/Offline/useOfflinePrefetch'
import { useAppServices } from '@hooks/useAppServices'
import { useOnlineEffect } from '@hooks/useOnlineEffect'
import { useSession } from '@hooks/useSession'

import { useLocationAccessRefresh } from './useLocationAccessRefresh'

/** The work that continues on every screen while a user is signed in. */
export function SessionTasks(): null {
  const { sessionStore } = useAppServices()
  const { profileStore, queryClient, syncEngine } = useSession()

  useLocationAccessRefresh()
  useOnlineEffect(() => waitUntilIdle(queryClient).then(sessionStore.getState().refreshAccessToken), HOUR_MS)
  useOnlineEffect(() => waitUntilIdle(queryClient).then(profileStore.syncProfile), HOUR_MS)
  useOnlineEffect(
    () => queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    MINUTE_MS
  )
  useOnlineEffect(() => syncEngine.requestSync())
  useOfflinePrefetch()
  useAlertDelivery()

  return null
}
