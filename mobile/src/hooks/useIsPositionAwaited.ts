import { SECOND_MS } from '@chakara/domain/time/durations'
import { useEffect, useState } from 'react'

import { useLocationAccess } from './useLocationAccess'
import { useRecentPosition } from './useRecentPosition'

const POSITION_TIMEOUT_MS = 2 * SECOND_MS

/**
 * True until the location permission is known, and then for up to 2 s without a position. Requests that depend on the
 * position wait for it, because on a weak link a request for the landing centre would delay the one that is needed.
 */
export function useIsPositionAwaited(): boolean {
  const { access } = useLocationAccess()
  const isSearching = useRecentPosition() === null && access === 'granted'
  const [isTimedOut, setIsTimedOut] = useState(false)

  useEffect(() => {
    if (!isSearching) return undefined

    const timeout = setTimeout(() => setIsTimedOut(true), POSITION_TIMEOUT_MS)

    return () => {
      clearTimeout(timeout)
      setIsTimedOut(false)
    }
  }, [isSearching])

  return access === 'unknown' || (isSearching && !isTimedOut)
}
