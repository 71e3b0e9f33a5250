import type { Advisory } from '@chakara/domain/advisories/advisory'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import type { RegionId } from '@chakara/domain/regions/regions'
import { useAdvisories } from '@hooks/useAdvisories'
import { useViewedRegion } from '@hooks/useViewedRegion'

type TideNotesResult = { notes: Advisory[]; refreshNotes: () => Promise<unknown> }

/** Returns the active tide notes of the viewed region and of the station's region, which can differ near a border. */
export function useTideNotes(stationRegionId: RegionId, currentTime: number): TideNotesResult {
  const { regionId } = useViewedRegion()
  const { advisories, refresh } = useAdvisories([...new Set([stationRegionId, regionId])])

  return {
    notes: advisories.filter(advisory => advisory.type === 'tide_note' && isAdvisoryActive(advisory, currentTime)),
    refreshNotes: refresh
  }
}
