import { useStore } from 'zustand'

import { useAppServices } from './useAppServices'

export function useIsOnline(): boolean {
  return useStore(useAppServices().connectivityStore, state => state.isOnline)
}
