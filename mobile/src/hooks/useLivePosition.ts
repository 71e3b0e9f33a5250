import { isReadingLost, READING_CHECK_INTERVAL_MS } from '@chakara/domain/navigation/readingAge'
import type { PositionReading } from '@infrastructure/location/LocationService'
import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'

import { useAppServices } from './useAppServices'
import { useCurrentTime } from './useCurrentTime'
import { useLocationReceiver } from './useLocationReceiver'

export type LivePosition =
  | { state: 'denied' | 'searching'; reading: null }
  /** In the state `lost`, `reading` is older than 60 s and must not be used as the current position. */
  | { state: 'live' | 'lost'; reading: PositionReading }

/** Tracks the position continuously while the calling screen is focused. */
export function useLivePosition(): LivePosition {
  const { access, reading } = useStore(useAppServices().locationStore)
  const currentTime = useCurrentTime(READING_CHECK_INTERVAL_MS)
  useLocationReceiver(useIsFocused())

  if (access === 'denied') return { state: 'denied', reading: null }
  if (!reading) return { state: 'searching', reading: null }

  return { state: isReadingLost(reading, currentTime) ? 'lost' : 'live', reading }
}
