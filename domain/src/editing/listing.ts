import type { Advisory, AdvisoryType } from '../advisories/advisory'
import { getValidityState } from '../advisories/validity'
import { calculateBounds } from '../geo/bounds'
import { getGeometryPaths } from '../geo/geometry'
import { type Position, toPosition } from '../geo/position'
import { REGION_IDS, type RegionId, REGIONS } from '../regions/regions'

export type AdvisoryFilter = { region: RegionId | 'all'; type: AdvisoryType | 'all' }

export const EMPTY_FILTER: AdvisoryFilter = { region: 'all', type: 'all' }

export type RegionGroup = { region: RegionId; advisories: Advisory[] }

export function filterAdvisories(advisories: readonly Advisory[], { region, type }: AdvisoryFilter): Advisory[] {
  return advisories.filter(
    advisory => (region === 'all' || advisory.region === region) && (type === 'all' || advisory.type === type)
  )
}

/** Returns the groups that are not empty, in the order of `REGION_IDS`. */
export function groupAdvisoriesByRegion(advisories: readonly Advisory[]): RegionGroup[] {
  return REGION_IDS.map(region => ({
    region,
    advisories: advisories.filter(advisory => advisory.region === region)
  })).filter(group => group.advisories.length > 0)
}

export function excludeExpired<Item extends Pick<Advisory, 'validFrom' | 'validTo'>>(
  advisories: readonly Item[],
  currentTime: number
): Item[] {
  return advisories.filter(advisory => getValidityState(advisory, currentTime) !== 'expired')
}

/** Returns two opposite corners of the bounds of the geometry, or of the region for an advisory without geometry. */
export function listBoundsCorners({ geometry, region }: Pick<Advisory, 'geometry' | 'region'>): Position[] {
  const [west, south, east, north] = geometry
    ? calculateBounds(getGeometryPaths(geometry).flat().map(toPosition))
    : REGIONS[region].bounds

  return [toPosition([west, south]), toPosition([east, north])]
}
