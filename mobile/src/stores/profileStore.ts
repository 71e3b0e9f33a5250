import { type Profile, type ProfileDetails, profileDetailsSchema, profileSchema } from '@chakara/domain/account/profile'
import { toIsoString } from '@chakara/domain/time/ist'
import type { KeyValueStorage } from '@infrastructure/storage/KeyValueStorage'
import { createStoredValue } from '@infrastructure/storage/storedValue'
import type { AxiosInstance } from 'axios'
import { z } from 'zod'
import type { StoreApi } from 'zustand'

import { createPersistedStore } from './persistedStore'

const profileStateSchema = z.object({
  /** Includes `pendingChanges`. */
  profile: profileSchema.nullable(),
  /** The fields that were changed on this phone and are not yet stored on the server. */
  pendingChanges: profileDetailsSchema.partial()
})

export type ProfileStore = StoreApi<z.infer<typeof profileStateSchema>> & {
  applyServerProfile: (profile: Profile) => void
  /** Needs the network, and rejects when the request fails. */
  createProfile: (details: ProfileDetails) => Promise<void>
  /** Applies immediately, also offline. */
  updateProfile: (changes: Partial<ProfileDetails>) => void
  /** Loads the server's profile and uploads the pending changes. A failure leaves them for the next call. */
  syncProfile: () => Promise<void>
}

export function createProfileStore(api: AxiosInstance, storage: KeyValueStorage): ProfileStore {
  const storedState = createStoredValue(storage, 'profile', profileStateSchema)
  const store = createPersistedStore(storedState, { profile: null, pendingChanges: {} })
  let syncQueue = Promise.resolve()

  function applyServerProfile(profile: Profile): void {
    store.setState(({ pendingChanges }) => ({ profile: { ...profile, ...pendingChanges } }))
  }

  async function exchangeProfile(): Promise<void> {
    // Reading first keeps the fields that another phone changed.
    applyServerProfile(profileSchema.parse((await api.get('/profile')).data))

    const { profile, pendingChanges: sentChanges } = store.getState()
    if (Object.keys(sentChanges).length === 0) return

    await api.put('/profile', profile)
    if (store.getState().pendingChanges === sentChanges) store.setState({ pendingChanges: {} })
  }

  function syncProfile(): Promise<void> {
    syncQueue = syncQueue.then(exchangeProfile).catch(() => {})

    return syncQueue
  }

  return {
    ...store,
    applyServerProfile,
    syncProfile,

    async createProfile(details) {
      const { data } = await api.put<Profile>('/profile', { ...details, disclaimerAcceptedAt: toIsoString(Date.now()) })
      applyServerProfile(data)
    },

    updateProfile(changes) {
      store.setState(({ profile, pendingChanges }) => ({
        profile: profile && { ...profile, ...changes },
        pendingChanges: { ...pendingChanges, ...changes }
      }))
      void syncProfile()
    }
  }
}
