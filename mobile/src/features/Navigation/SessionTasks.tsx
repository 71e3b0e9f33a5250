import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { useAlertDelivery } from '@features/Alerts/useAlertDelivery'
import { useOfflinePrefetch } from '@features/Offline/useOfflinePrefetch'
import { useAppServices } from '@hooks/useAppServices'
import { useIsForeground } from '@hooks/useIsForeground'
import { useOnlineEffect } from '@hooks/useOnlineEffect'
import { useSession } from '@hooks/useSession'
import { useEffect } from 'react'

/** The work that continues on every screen while a user is signed in. */
export function SessionTasks(): null {
  const { sessionStore, locationStore } = useAppServices()
  const { profileStore, queryClient, syncEngine } = useSession()
  const isForeground = useIsForeground()

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void locationStore.getState().refreshAccess()
  }, [isForeground, locationStore])

  useOnlineEffect(() => sessionStore.getState().refreshAccessToken(), HOUR_MS)
  useOnlineEffect(() => profileStore.syncProfile(), HOUR_MS)
  useOnlineEffect(
    () => queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    MINUTE_MS
  )
  useOnlineEffect(() => syncEngine.requestSync())
  useOfflinePrefetch()
  useAlertDelivery()

  return null
}
