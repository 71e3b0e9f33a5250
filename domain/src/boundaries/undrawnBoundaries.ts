import type { Position } from '../geo/position'
import { findRegionIdsAt, type RegionId } from '../regions/regions'

export type UndrawnNeighbour = 'pakistan' | 'myanmar' | 'thailand' | 'indonesia'

const UNDRAWN_NEIGHBOURS: Partial<Record<RegionId, readonly UndrawnNeighbour[]>> = {
  gujarat: ['pakistan'],
  andaman: ['myanmar', 'thailand', 'indonesia'],
  nicobar: ['indonesia', 'thailand', 'myanmar']
}

/** Returns the region's neighbours for which the app has no line and so gives no warning, nearest first. */
export function listUndrawnNeighbours(regionId: RegionId): readonly UndrawnNeighbour[] {
  return UNDRAWN_NEIGHBOURS[regionId] ?? []
}

/** Returns the first region that contains one of `positions` and has an undrawn neighbour. */
export function findRegionWithUndrawnBoundary(positions: readonly Position[]): RegionId | undefined {
  return positions.flatMap(findRegionIdsAt).find(regionId => regionId in UNDRAWN_NEIGHBOURS)
}
