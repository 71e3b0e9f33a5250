import { getDefaultLandingCentre } from '@chakara/domain/regions/landingCentres'
import { REGION_IDS, type RegionId } from '@chakara/domain/regions/regions'
import { addDays, getIstDate } from '@chakara/domain/time/ist'
import { type HarmonicStation, predictTideTable } from '@chakara/server/tides/prediction'
import { storeTideTable } from '@chakara/server/tides/queries'
import type { Pool } from 'pg'

const FUTURE_DAY_COUNT = 50

/** Invented amplitudes of the principal lunar constituent that give each coast a plausible tidal range. */
const M2_AMPLITUDES_M: Record<RegionId, number> = {
  gujarat: 0.6,
  maharashtra: 1.2,
  goa: 0.55,
  karnataka: 0.35,
  kerala: 0.23,
  'south-tamil-nadu': 0.2,
  'north-tamil-nadu': 0.33,
  'south-andhra-pradesh': 0.4,
  'north-andhra-pradesh': 0.48,
  odisha: 0.62,
  'west-bengal': 1.3,
  andaman: 0.6,
  nicobar: 0.45,
  lakshadweep: 0.3
}

function buildSampleStation(region: RegionId): HarmonicStation {
  const { name, lat, lon } = getDefaultLandingCentre(region)
  const amplitude = M2_AMPLITUDES_M[region]
  // A phase that depends on the position gives each station its own times.
  const phase = 10 * lat + lon
  const constituents = [
    { name: 'M2', amplitude, phase },
    { name: 'S2', amplitude: 0.35 * amplitude, phase: phase + 45 },
    { name: 'K1', amplitude: 0.35 * amplitude, phase: 335 },
    { name: 'O1', amplitude: 0.15 * amplitude, phase: 345 }
  ]

  return {
    id: `sample-${region}`,
    name: name.replace(/ \(.*/, ''),
    lat,
    lon,
    region,
    meanSeaLevelM: 2.2 * amplitude,
    constituents
  }
}

/** The sample stations have their own ids, so each call replaces their events and changes no other station. */
export async function seedSampleTides(pool: Pool, currentTime: number): Promise<void> {
  const today = getIstDate(currentTime)
  const options = { source: 'Sample data', firstDate: addDays(today, -1), lastDate: addDays(today, FUTURE_DAY_COUNT) }
  await storeTideTable(pool, predictTideTable(REGION_IDS.map(buildSampleStation), options))
}
