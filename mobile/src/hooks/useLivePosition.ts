import { SECOND_MS } from '@chakara/domain/time/durations'
import type { PositionReading } from '@infrastructure/location/LocationService'
import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'

import { useAppServices } from './useAppServices'
import { useCurrentTime } from './useCurrentTime'
import { useLocationReceiver } from './useLocationReceiver'

export const READING_LIFETIME_MS = 60 * SECOND_MS

export type LivePosition =
  | { state: 'denied' | 'searching'; reading: null }
  /** In the state `lost`, `reading` is older than 60 s and must not be used as the current position. */
  | { state: 'live' | 'lost'; reading: PositionReading }

/** Tracks the position continuously while the calling screen is focused. */
export function useLivePosition(): LivePosition {
  const { access, reading } = useStore(useAppServices().locationStore)
  const currentTime = useCurrentTime(5 * SECOND_MS)
  useLocationReceiver(useIsFocused())

  if (access === 'denied') return { state: 'denied', reading: null }
  if (!reading) return { state: 'searching', reading: null }

  return { state: currentTime - reading.measuredAt > READING_LIFETIME_MS ? 'lost' : 'live', reading }
}
