import type { Advisory } from '@chakara/domain/advisories/advisory'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import type { Position } from '@chakara/domain/geo/position'
import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'

/** Returns the active advisories of the regions near `waypoints`. */
export function useChartAdvisories(waypoints: readonly Position[]): Advisory[] {
  const { advisories } = useAdvisories(findNearbyRegionIds(waypoints))
  const currentTime = useCurrentTime()

  return advisories.filter(advisory => isAdvisoryActive(advisory, currentTime))
}
