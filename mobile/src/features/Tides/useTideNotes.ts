import type { Advisory } from '@chakara/domain/advisories/advisory'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import type { RegionId } from '@chakara/domain/regions/regions'
import { useAdvisories } from '@hooks/useAdvisories'
import { useViewedRegion } from '@hooks/useViewedRegion'

type TideNotesResult = { notes: Advisory[]; refreshNotes: () => Promise<unknown> }

/** Returns the active tide notes of the station's region and, for a station across its border, of the viewed one. */
export function useTideNotes(stationRegionId: RegionId, currentTime: number): TideNotesResult {
  const { regionId, nearbyRegionIds } = useViewedRegion()
  const isAcrossBorder = stationRegionId !== regionId && nearbyRegionIds.includes(stationRegionId)
  const { advisories, refresh } = useAdvisories(isAcrossBorder ? [stationRegionId, regionId] : [stationRegionId])

  return {
    notes: advisories.filter(advisory => advisory.type === 'tide_note' && isAdvisoryActive(advisory, currentTime)),
    refreshNotes: refresh
  }
}
