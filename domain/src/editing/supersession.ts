import type { Advisory, AdvisoryInput, NoPfzReason } from '../advisories/advisory'
import { isAdvisoryActive } from '../advisories/validity'
import type { RegionId } from '../regions/regions'
import { HOUR_MS } from '../time/durations'
import { getIstDate, toEpochMs } from '../time/ist'
import { excludeExpired } from './listing'

// The server's clock sets validFrom of a loaded draft, and the phone's clock can be behind it.
const START_TOLERANCE_MS = HOUR_MS

export type SupersededKind = 'earlier_zones' | NoPfzReason
export type SupersededGroup = { kind: SupersededKind; advisories: Advisory[] }

function listUnexpiredZones(advisories: readonly AdvisoryInput[], currentTime: number): AdvisoryInput[] {
  return excludeExpired(advisories, currentTime).filter(advisory => advisory.type === 'pfz')
}

/** The issue date of a zone is the IST date of its `validFrom`. */
function findLatestIssueDates(zones: readonly AdvisoryInput[]): Map<RegionId, string> {
  const issueDates = new Map<RegionId, string>()
  for (const { region, validFrom } of zones) {
    const issueDate = getIstDate(validFrom)
    if (issueDate > (issueDates.get(region) ?? '')) issueDates.set(region, issueDate)
  }

  return issueDates
}

function isEarlierZone({ type, region, validFrom }: AdvisoryInput, issueDates: Map<RegionId, string>): boolean {
  return type === 'pfz' && getIstDate(validFrom) < (issueDates.get(region) ?? '')
}

/**
 * Returns the active advisories that the zones in `incoming` replace in their regions: zones of an earlier issue date,
 * and `no_pfz` notices. A zone that is expired or starts later replaces nothing, because its region would be left empty.
 */
export function findSupersededGroups(
  incoming: readonly AdvisoryInput[],
  published: readonly Advisory[],
  currentTime: number
): SupersededGroup[] {
  const startedZones = listUnexpiredZones(incoming, currentTime).filter(
    zone => toEpochMs(zone.validFrom) <= currentTime + START_TOLERANCE_MS
  )
  const issueDates = findLatestIssueDates(startedZones)
  const candidates = published.filter(
    advisory => issueDates.has(advisory.region) && isAdvisoryActive(advisory, currentTime)
  )
  const notices = candidates.filter(advisory => advisory.type === 'no_pfz')
  const groups: SupersededGroup[] = [
    { kind: 'earlier_zones', advisories: candidates.filter(advisory => isEarlierZone(advisory, issueDates)) },
    { kind: 'cloud_cover', advisories: notices.filter(notice => notice.reason === 'cloud_cover') },
    { kind: 'fishing_ban', advisories: notices.filter(notice => notice.reason === 'fishing_ban') }
  ]

  return groups.filter(group => group.advisories.length > 0)
}

/** True when a region that gets zones from `incoming` then has unexpired zones of more than one issue date. */
export function hasMixedIssueDates(
  incoming: readonly AdvisoryInput[],
  retained: readonly Advisory[],
  currentTime: number
): boolean {
  const regions = new Set(listUnexpiredZones(incoming, currentTime).map(zone => zone.region))
  const zones = listUnexpiredZones([...incoming, ...retained], currentTime).filter(zone => regions.has(zone.region))
  const issueDates = findLatestIssueDates(zones)

  return zones.some(zone => isEarlierZone(zone, issueDates))
}
