import { getDefaultLandingCentre, type LandingCentre } from '@chakara/domain/regions/landingCentres'
import { findNearbyRegionIds, type RegionId } from '@chakara/domain/regions/regions'
import { useStore } from 'zustand'

import { useProfile } from './useProfile'
import { useSession } from './useSession'

export type ViewedRegion = {
  regionId: RegionId
  isHomeRegion: boolean
  /** The origin of bearings: the profile's landing centre in the home region, else the region's default. */
  landingCentre: LandingCentre
  /** `regionId` first, then every other region within 100 km of `landingCentre`. */
  nearbyRegionIds: RegionId[]
  selectRegion: (regionId: RegionId) => void
}

export function useViewedRegion(): ViewedRegion {
  const profile = useProfile()
  const { viewedRegionStore } = useSession()
  const regionId = useStore(viewedRegionStore, state => state.regionId) ?? profile.homeRegion
  const isHomeRegion = regionId === profile.homeRegion
  const landingCentre = isHomeRegion ? profile.landingCentre : getDefaultLandingCentre(regionId)

  return {
    regionId,
    isHomeRegion,
    landingCentre,
    nearbyRegionIds: [...new Set([regionId, ...findNearbyRegionIds([landingCentre])])],
    selectRegion: selectedId =>
      viewedRegionStore.setState({ regionId: selectedId === profile.homeRegion ? null : selectedId })
  }
}
