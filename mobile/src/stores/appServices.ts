import { createApiClient } from '@infrastructure/api/apiClient'
import type { DeviceDependencies } from '@infrastructure/DeviceDependencies'
import type { KeyValueStorage } from '@infrastructure/storage/KeyValueStorage'
import { applyLanguage, createI18n } from '@locales/i18n'
import type { AxiosInstance } from 'axios'
import type { i18n as I18n } from 'i18next'
import { createStore, type StoreApi } from 'zustand'

import { createLocationStore, type LocationState } from './locationStore'
import { createPreferencesStore, type Preferences, selectLanguage } from './preferencesStore'
import { createSessionStore, type SessionState } from './sessionStore'

export type AppServices = DeviceDependencies & {
  /** Holds what belongs to the phone and not to a user. */
  deviceStorage: KeyValueStorage
  /** For the routes that need no token. */
  publicApi: AxiosInstance
  i18n: I18n
  connectivityStore: StoreApi<{ isOnline: boolean }>
  locationStore: StoreApi<LocationState>
  preferencesStore: StoreApi<Preferences>
  sessionStore: StoreApi<SessionState>
}

/** The composition root. It reads storage synchronously and sends no request. */
export function createAppServices(dependencies: DeviceDependencies): AppServices {
  const deviceStorage = dependencies.openStorage('device')
  const connectivityStore = createStore(() => ({ isOnline: true }))
  dependencies.watchConnectivity(isOnline => connectivityStore.setState({ isOnline }))

  const preferencesStore = createPreferencesStore(deviceStorage)
  const i18n = createI18n(selectLanguage(preferencesStore.getState()))
  preferencesStore.subscribe(preferences => applyLanguage(i18n, selectLanguage(preferences)))

  return {
    ...dependencies,
    deviceStorage,
    publicApi: createApiClient(dependencies.apiUrl),
    i18n,
    connectivityStore,
    locationStore: createLocationStore(dependencies.locationService),
    preferencesStore,
    sessionStore: createSessionStore(dependencies, deviceStorage)
  }
}
