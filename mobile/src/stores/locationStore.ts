import type { LocationService, PositionReading } from '@infrastructure/location/LocationService'
import { createStore, type StoreApi } from 'zustand'

export type LocationAccess = 'unknown' | 'granted' | 'denied'

export type LocationState = {
  access: LocationAccess
  /** The latest reading, of any age. It is never written to storage. */
  reading: PositionReading | null
  refreshAccess: () => Promise<void>
  requestAccess: () => Promise<void>
  /** Keeps the receiver on until the returned function is called. Concurrent callers share one subscription. */
  acquireReceiver: () => () => void
}

/** A timestamp in the future leaves the age unknown, and an older reading must not replace a newer one. */
function isCachedReadingUsable({ measuredAt }: PositionReading, storedReading: PositionReading | null): boolean {
  return measuredAt <= Date.now() && measuredAt >= (storedReading?.measuredAt ?? 0)
}

export function createLocationStore(locationService: LocationService): StoreApi<LocationState> {
  let consumerCount = 0
  let subscription: Promise<(() => void) | undefined> | undefined

  return createStore<LocationState>((set, get) => {
    async function startReceiver(): Promise<(() => void) | undefined> {
      let previousTimestamp = Infinity

      function storeReading(reading: PositionReading): void {
        // The first reading can be an old one from the system's cache, so it keeps its timestamp. A newer one is
        // live and gets the phone's time, because satellite time can differ from the phone's clock by any amount.
        const isLive = reading.measuredAt > previousTimestamp
        previousTimestamp = reading.measuredAt
        if (isLive) set({ reading: { ...reading, measuredAt: Date.now() } })
        else if (isCachedReadingUsable(reading, get().reading)) set({ reading })
      }

      try {
        return await locationService.watchPosition(storeReading)
      } catch {
        set({ access: 'denied', reading: null })

        return undefined
      }
    }

    return {
      access: 'unknown',
      reading: null,

      async refreshAccess() {
        set((await locationService.checkAccess()) ? { access: 'granted' } : { access: 'denied', reading: null })
      },

      async requestAccess() {
        await locationService.requestAccess()
        await get().refreshAccess()
      },

      acquireReceiver() {
        consumerCount += 1
        if (consumerCount === 1) subscription = startReceiver()

        return () => {
          consumerCount -= 1
          if (consumerCount === 0) void subscription?.then(stopReceiver => stopReceiver?.())
        }
      }
    }
  })
}
