import type { Position } from '@chakara/domain/geo/position'
import { isReadingOlderThan } from '@chakara/domain/navigation/readingAge'
import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { MINUTE_MS } from '@chakara/domain/time/durations'
import type { LocationState } from '@stores/locationStore'
import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useAppServices } from './useAppServices'
import { useCurrentTime } from './useCurrentTime'
import { useLocationReceiver } from './useLocationReceiver'

const REFRESH_AGE_MS = 5 * MINUTE_MS
const MAX_USABLE_AGE_MS = 30 * MINUTE_MS

/**
 * Returns a position from the last 30 minutes, rounded to about 100 m, for choosing a forecast or a tide station.
 * The receiver runs only until it delivers a reading, once every 5 minutes.
 */
export function useRecentPosition(): Position | null {
  const { locationStore } = useAppServices()
  const currentTime = useCurrentTime()

  function selectPosition({ reading }: LocationState): Position | null {
    if (!reading || isReadingOlderThan(reading, MAX_USABLE_AGE_MS, currentTime)) return null

    return { lat: roundToDecimals(reading.lat, 3), lon: roundToDecimals(reading.lon, 3) }
  }

  const isRefreshDue = useStore(
    locationStore,
    ({ reading }) => !reading || isReadingOlderThan(reading, REFRESH_AGE_MS, currentTime)
  )
  useLocationReceiver(useIsFocused() && isRefreshDue)

  return useStore(locationStore, useShallow(selectPosition))
}
