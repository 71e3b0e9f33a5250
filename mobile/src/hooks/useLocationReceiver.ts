import { useEffect } from 'react'

import { useAppServices } from './useAppServices'
import { useIsForeground } from './useIsForeground'
import { useLocationAccess } from './useLocationAccess'

/** Keeps the GNSS receiver on while `isNeeded` is true, location is allowed and the app is in the foreground. */
export function useLocationReceiver(isNeeded: boolean): void {
  const { locationStore } = useAppServices()
  const { access } = useLocationAccess()
  const isEnabled = useIsForeground() && isNeeded && access === 'granted'

  useEffect(() => (isEnabled ? locationStore.getState().acquireReceiver() : undefined), [isEnabled, locationStore])
}
