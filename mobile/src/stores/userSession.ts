import type { RegionId } from '@chakara/domain/regions/regions'
import { MINUTE_MS } from '@chakara/domain/time/durations'
import { createAuthenticatedApiClient } from '@infrastructure/api/apiClient'
import { createQueryClient, type ResponseCache } from '@infrastructure/cache/responseCache'
import type { DeviceDependencies } from '@infrastructure/DeviceDependencies'
import { guardStorageWrites } from '@infrastructure/storage/guardedStorage'
import { createSyncEngine, type SyncEngine } from '@infrastructure/sync/syncEngine'
import { createStore, type StoreApi } from 'zustand'

import { createProfileStore, type ProfileStore } from './profileStore'

// One sync request can carry a full batch in each direction over a 50 kbit/s link.
const SYNC_TIMEOUT_MS = 2 * MINUTE_MS

/** Everything that belongs to one signed-in user. No part of it is shared with another user of the phone. */
export type UserSession = ResponseCache & {
  userId: string
  email: string
  profileStore: ProfileStore
  syncEngine: SyncEngine
  /** The region chosen on Home, Map or Advisories. `null` stands for the home region. */
  viewedRegionStore: StoreApi<{ regionId: RegionId | null }>
  replaceAccessToken: (accessToken: string) => void
  /** Stops background work and discards the responses that arrive afterwards. */
  close: () => void
  eraseData: () => void
}

export function createUserSession(
  { apiUrl, openStorage }: DeviceDependencies,
  credentials: { userId: string; email: string; accessToken: string },
  onUnauthenticated: (errorCode: string | undefined) => void
): UserSession {
  const { userId, email } = credentials
  let { accessToken } = credentials
  let isClosed = false

  const recordStorage = openStorage(`records-${userId}`)
  // A response handler that is already running when the session closes must not write after eraseData.
  const cacheStorage = guardStorageWrites(openStorage(`cache-${userId}`), () => !isClosed)
  const api = createAuthenticatedApiClient(apiUrl, {
    getAccessToken: () => accessToken,
    isSessionClosed: () => isClosed,
    onUnauthenticated
  })
  const syncEngine = createSyncEngine({
    storage: recordStorage,
    postSync: async request => (await api.post('/sync', request, { timeout: SYNC_TIMEOUT_MS })).data,
    getDeviceTime: () => Date.now()
  })

  return {
    userId,
    email,
    api,
    cacheStorage,
    syncEngine,
    queryClient: createQueryClient(),
    profileStore: createProfileStore(api, cacheStorage),
    viewedRegionStore: createStore<{ regionId: RegionId | null }>(() => ({ regionId: null })),
    replaceAccessToken(newAccessToken) {
      accessToken = newAccessToken
    },
    close() {
      isClosed = true
      syncEngine.stop()
    },
    eraseData() {
      recordStorage.clearAll()
      cacheStorage.clearAll()
    }
  }
}
