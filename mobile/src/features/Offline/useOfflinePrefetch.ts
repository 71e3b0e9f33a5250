import { MINUTE_MS } from '@chakara/domain/time/durations'
import { useIsForeground } from '@hooks/useIsForeground'
import { useIsOnline } from '@hooks/useIsOnline'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useProfile } from '@hooks/useProfile'
import { useSession } from '@hooks/useSession'
import { useEffect } from 'react'

import { listOfflineRegionIds, prefetchOfflineData } from './prefetchOfflineData'
import { useStoredAdvisories } from './useStoredAdvisories'

const PREFETCH_INTERVAL_MS = 10 * MINUTE_MS

/** Prefetches periodically while online, and at once when the advisories or the landing centre change. */
export function useOfflinePrefetch(): void {
  const session = useSession()
  const profile = useProfile()
  const advisories = useStoredAdvisories(listOfflineRegionIds(profile))
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()
  // The visible screen sends its requests once the location permission is known, and they go first.
  const isEnabled = useLocationAccess().access !== 'unknown' && isOnline && isForeground
  const { homeRegion, landingCentre } = profile

  useEffect(() => {
    if (!isEnabled) return undefined

    void prefetchOfflineData(session)
    const interval = setInterval(() => prefetchOfflineData(session), PREFETCH_INTERVAL_MS)

    return () => clearInterval(interval)
  }, [isEnabled, session, advisories, homeRegion, landingCentre.lat, landingCentre.lon])
}
