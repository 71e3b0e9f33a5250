import type { LocationAccess } from '@stores/locationStore'
import { useStore } from 'zustand'

import { useAppServices } from './useAppServices'

export function useLocationAccess(): { access: LocationAccess; requestAccess: () => Promise<void> } {
  const { locationStore } = useAppServices()

  return {
    access: useStore(locationStore, state => state.access),
    requestAccess: useStore(locationStore, state => state.requestAccess)
  }
}
