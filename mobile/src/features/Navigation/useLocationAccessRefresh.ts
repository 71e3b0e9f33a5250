import { useAppServices } from '@hooks/useAppServices'
import { useEffect } from 'react'
import { AppState, type AppStateEvent, Platform } from 'react-native'

// Android's quick settings switch location on or off without a `change` event.
const RETURN_EVENTS: AppStateEvent[] = Platform.OS === 'android' ? ['change', 'focus'] : ['change']

/** Reads the location access at start-up, and whenever the user can have changed it outside the app. */
export function useLocationAccessRefresh(): void {
  const { locationStore } = useAppServices()

  useEffect(() => {
    const { refreshAccess } = locationStore.getState()
    const subscriptions = RETURN_EVENTS.map(event => AppState.addEventListener(event, () => void refreshAccess()))
    void refreshAccess()

    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [locationStore])
}
