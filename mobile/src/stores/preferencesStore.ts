import { type LanguageCode, languageCodeSchema } from '@chakara/domain/account/languages'
import type { KeyValueStorage } from '@infrastructure/storage/KeyValueStorage'
import { createStoredValue } from '@infrastructure/storage/storedValue'
import { getDeviceLanguage } from '@locales/languages'
import { z } from 'zod'
import type { StoreApi } from 'zustand'

import { createPersistedStore } from './persistedStore'

export const THEME_PREFERENCES = ['system', 'day', 'night'] as const

const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  /** `null` follows the phone's language. */
  language: languageCodeSchema.nullable()
})

/** Settings of the phone, which apply to every user and before sign-in. */
export type Preferences = z.infer<typeof preferencesSchema>

export function createPreferencesStore(deviceStorage: KeyValueStorage): StoreApi<Preferences> {
  return createPersistedStore(createStoredValue(deviceStorage, 'preferences', preferencesSchema), {
    theme: 'system',
    language: null
  })
}

export function selectLanguage(preferences: Preferences): LanguageCode {
  return preferences.language ?? getDeviceLanguage()
}
