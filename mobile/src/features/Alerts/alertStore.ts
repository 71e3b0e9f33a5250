import { type RegionId, regionIdSchema } from '@chakara/domain/regions/regions'
import { createStoredValue } from '@infrastructure/storage/storedValue'
import { createPersistedStore } from '@stores/persistedStore'
import type { UserSession } from '@stores/userSession'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import type { StoreApi } from 'zustand'

const shownAlertSchema = z.object({
  id: z.string(),
  region: regionIdSchema,
  /** The route that a press opens. */
  url: z.string(),
  expiresAt: z.number(),
  isOpened: z.boolean()
})
export type ShownAlert = z.infer<typeof shownAlertSchema>

const alertStateSchema = z.object({
  deviceToken: z.string(),
  /** `null` until the user changes the subscription, which follows the home region until then. */
  chosenRegionIds: z.array(regionIdSchema).nullable(),
  /** The subscription that the server last confirmed, or `null` when it is unknown. */
  registeredRegionIds: z.array(regionIdSchema).nullable(),
  shownAlerts: z.array(shownAlertSchema)
})
type AlertState = z.infer<typeof alertStateSchema>

const storesBySession = new WeakMap<UserSession, StoreApi<AlertState>>()

/** Returns the one store of `session`, which the screens and the background task share. */
export function getAlertStore(session: UserSession): StoreApi<AlertState> {
  const store =
    storesBySession.get(session) ??
    createPersistedStore(createStoredValue(session.cacheStorage, 'alertState', alertStateSchema), {
      deviceToken: randomUUID(),
      chosenRegionIds: null,
      registeredRegionIds: null,
      shownAlerts: []
    })
  storesBySession.set(session, store)

  return store
}

export type AlertSubscription = { regionIds: RegionId[]; isRegistered: boolean }

export function selectSubscription(state: AlertState, homeRegion: RegionId): AlertSubscription {
  const regionIds = state.chosenRegionIds ?? [homeRegion]

  return { regionIds, isRegistered: state.registeredRegionIds?.join() === regionIds.join() }
}
