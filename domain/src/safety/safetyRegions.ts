import type { Position } from '../geo/position'
import { findRegionIdsAt, type RegionId } from '../regions/regions'

/** A boat in another region's waters also needs that region's warnings. */
export function listSafetyRegionIds(regionId: RegionId, boatPosition: Position | null): RegionId[] {
  return [...new Set([regionId, ...(boatPosition ? findRegionIdsAt(boatPosition) : [])])]
}
