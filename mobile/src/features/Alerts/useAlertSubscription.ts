import { useProfile } from '@hooks/useProfile'
import { useSession } from '@hooks/useSession'
import { useStore } from 'zustand'

import { type AlertSubscription, getAlertStore, selectSubscription } from './alertStore'

export function useAlertSubscription(): AlertSubscription {
  return selectSubscription(useStore(getAlertStore(useSession())), useProfile().homeRegion)
}
