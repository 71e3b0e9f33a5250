import { LANDING_CENTRES } from '../regions/landingCentres'
import type { RegionId } from '../regions/regions'
import { findNearestBoundary } from './proximity'

/** The range of a day trip. */
const NEARBY_BOUNDARY_DISTANCE_KM = 120

/** Measures from the landing centres, because a region's bounds can reach a line that is days from its coast. */
export function isRegionNearBoundary(regionId: RegionId): boolean {
  return LANDING_CENTRES[regionId].some(
    landingCentre => findNearestBoundary(landingCentre).distanceKm <= NEARBY_BOUNDARY_DISTANCE_KM
  )
}
