import type { Profile } from '@chakara/domain/account/profile'
import { useStore } from 'zustand'

import { useSession } from './useSession'

export function useProfile(): Profile {
  const profile = useStore(useSession().profileStore, state => state.profile)
  if (!profile) throw new Error('useProfile must be called after the profile setup')

  return profile
}
