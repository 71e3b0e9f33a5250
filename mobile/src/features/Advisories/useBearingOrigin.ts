import { getDefaultLandingCentre, type LandingCentre } from '@chakara/domain/regions/landingCentres'
import type { RegionId } from '@chakara/domain/regions/regions'
import { useProfile } from '@hooks/useProfile'
import { useViewedRegion } from '@hooks/useViewedRegion'

/** Returns the landing centre that the list and the Map use, unless `regionId` is far from it. */
export function useBearingOrigin(regionId: RegionId): LandingCentre {
  const profile = useProfile()
  const { landingCentre, nearbyRegionIds } = useViewedRegion()
  if (nearbyRegionIds.includes(regionId)) return landingCentre

  return regionId === profile.homeRegion ? profile.landingCentre : getDefaultLandingCentre(regionId)
}
