import { useAppServices } from '@hooks/useAppServices'
import { useIsForeground } from '@hooks/useIsForeground'
import { useEffect, useState } from 'react'

/** Reads the permission again on each return to the foreground, because the system settings can change it. */
export function useAreNotificationsDenied(): boolean {
  const { notificationService } = useAppServices()
  const isForeground = useIsForeground()
  const [isGranted, setIsGranted] = useState(true)

  useEffect(() => {
    if (isForeground) void notificationService.checkPermission().then(setIsGranted)
  }, [isForeground, notificationService])

  return !isGranted
}
