import type { RegionId } from '../regions/regions'
import { HOUR_MS } from '../time/durations'
import type { Advisory, NoPfzReason } from './advisory'
import { isAdvisoryActive } from './validity'

export type NoZonesReason = NoPfzReason | 'not_published' | 'not_downloaded'

/** `reason` is `null` exactly when `zoneCount` is above 0. */
type ZoneAvailability = { zoneCount: number; reason: NoZonesReason | null }

// An older list does not show that nothing is published: zones can have been published since.
const MAX_CONFIRMATION_AGE_MS = HOUR_MS

/** `receivedAt` is when the server last confirmed the list of `regionId`. Other regions' advisories are ignored. */
export function getZoneAvailability(
  { advisories, receivedAt }: { advisories: readonly Advisory[]; receivedAt: number | null },
  regionId: RegionId,
  currentTime: number
): ZoneAvailability {
  const activeAdvisories = advisories.filter(
    advisory => advisory.region === regionId && isAdvisoryActive(advisory, currentTime)
  )
  const zoneCount = activeAdvisories.filter(({ type }) => type === 'pfz').length
  if (zoneCount > 0) return { zoneCount, reason: null }

  const statedReasons = activeAdvisories.filter(({ type }) => type === 'no_pfz').map(({ reason }) => reason)
  if (statedReasons.includes('fishing_ban')) return { zoneCount, reason: 'fishing_ban' }
  if (statedReasons.includes('cloud_cover')) return { zoneCount, reason: 'cloud_cover' }

  const isConfirmed = receivedAt !== null && Math.abs(currentTime - receivedAt) <= MAX_CONFIRMATION_AGE_MS

  return { zoneCount, reason: isConfirmed ? 'not_published' : 'not_downloaded' }
}
