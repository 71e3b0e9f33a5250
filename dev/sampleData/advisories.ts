import {
  type Advisory,
  type AdvisoryInput,
  advisoryInputSchema,
  type AdvisoryStatus,
  type BloomSeverity
} from '@chakara/domain/advisories/advisory'
import type { Geometry } from '@chakara/domain/geo/geometry'
import { REGION_IDS, type RegionId } from '@chakara/domain/regions/regions'
import { HOUR_MS } from '@chakara/domain/time/durations'
import { addDays, getIstDate, getIstDayEnd, getIstDayStart, toIsoString } from '@chakara/domain/time/ist'
import { buildDraft } from '@chakara/server/advisories/lifecycle'
import { runAdvisoryTransaction, upsertAdvisories } from '@chakara/server/advisories/queries'
import { deriveAdvisoryId, locateZone } from '@chakara/server/advisories/zones'
import type { Pool } from 'pg'

import {
  buildLine,
  buildPoint,
  buildPolygon,
  type Offset,
  SAMPLE_COASTS,
  type SampleCoast,
  type SampleOrigin
} from './advisoriesGeometry'

const ISSUE_TIME_OF_DAY_MS = 16 * HOUR_MS

/** `firstDay` and `lastDay` are IST dates relative to today. By default a sample is published and valid from -1 to 1. */
type Sample = Partial<AdvisoryInput> & { status?: AdvisoryStatus; firstDay?: number; lastDay?: number }

function buildZone(geometry: Geometry, depthM: number): Sample {
  return { ...locateZone(geometry), type: 'pfz', geometry, depthM, body: '' }
}

function buildLineZones({ origins: [first, second, third], depthPerKm }: SampleCoast): Sample[] {
  const buildLineZone = (origin: SampleOrigin, offset: Offset, lengthKm: number): Sample =>
    buildZone(buildLine(origin, offset, lengthKm), Math.round(offset[0] * depthPerKm))

  return [
    buildLineZone(first, [34, -6], 28),
    buildLineZone(first, [53, -12], 44),
    buildLineZone(second, [40, 4], 26),
    buildLineZone(second, [57, 0], 22),
    buildLineZone(third, [27, 0], 34),
    buildLineZone(third, [47, -4], 52),
    { ...buildLineZone(second, [25, -2], 20), firstDay: -2, lastDay: -1 },
    { ...buildLineZone(first, [43, -10], 30), status: 'draft', lastDay: 2 },
    { ...buildLineZone(second, [48, 6], 24), status: 'draft', lastDay: 2 }
  ]
}

function buildBloom(origin: SampleOrigin, offset: Offset, bloomSeverity: BloomSeverity): Sample {
  return {
    type: 'bloom',
    geometry: buildPolygon(origin, offset),
    bloomSeverity,
    title: `Bloom off ${origin.name}`,
    body: 'The water here is discoloured and low in oxygen. Expect poor catches, and do not collect shellfish.',
    lastDay: 3
  }
}

function buildCurrent(origin: SampleOrigin, currentSpeedKn: number): Sample {
  return {
    type: 'current',
    geometry: buildPoint(origin, [68, 0]),
    currentSpeedKn,
    currentDirDeg: (origin.seawardBearingDeg + 270) % 360,
    title: `Current off ${origin.name}`,
    body: 'The surface current runs along the coast. Allow for drift when you set nets.'
  }
}

function buildTideNote(origin: SampleOrigin): Sample {
  return {
    type: 'tide_note',
    title: `Shallow entrance at ${origin.name}`,
    body: 'Silt has built up in the channel. Larger boats should cross within two hours of high tide.',
    lastDay: 5
  }
}

const [kochi, munambam] = SAMPLE_COASTS.kerala.origins

const ADDITIONAL_SAMPLES: Partial<Record<RegionId, Sample[]>> = {
  kerala: [buildZone(buildPoint(munambam, [30, 26]), 36), buildZone(buildPolygon(kochi, [36, -38]), 48)],
  odisha: [
    {
      type: 'warning',
      title: 'High wave warning',
      body: 'Waves of 3.0 to 3.8 m are expected from Gopalpur to Dhamra. Fishers are advised not to go to sea.'
    }
  ]
}

function buildRegionSamples(region: RegionId): Sample[] {
  const [first, second, third] = SAMPLE_COASTS[region].origins

  return [
    ...buildLineZones(SAMPLE_COASTS[region]),
    buildBloom(first, [21, -12], region === 'goa' ? 'high' : 'moderate'),
    { ...buildBloom(third, [37, 0], 'low'), status: 'draft' },
    buildCurrent(first, 0.6),
    buildCurrent(second, 0.8),
    buildCurrent(third, 0.5),
    buildTideNote(first),
    ...(ADDITIONAL_SAMPLES[region] ?? [])
  ]
}

function buildRegionAdvisories(region: RegionId, currentTime: number): Advisory[] {
  const today = getIstDate(currentTime)

  return buildRegionSamples(region).map(({ status = 'published', firstDay = -1, lastDay = 1, ...fields }, index) => {
    const issueTime = getIstDayStart(addDays(today, firstDay)) + ISSUE_TIME_OF_DAY_MS
    const input = advisoryInputSchema.parse({
      ...fields,
      region,
      sourceAgency: 'Sample data',
      validFrom: toIsoString(status === 'draft' ? currentTime : issueTime),
      validTo: toIsoString(getIstDayEnd(addDays(today, lastDay)))
    })

    return { ...buildDraft(deriveAdvisoryId(`sample/${region}/${index}`), input, currentTime), status }
  })
}

/** The samples have fixed ids, so each call resets them and changes no other advisory. */
export async function seedSampleAdvisories(pool: Pool, currentTime: number): Promise<void> {
  const advisories = REGION_IDS.flatMap(region => buildRegionAdvisories(region, currentTime))
  await runAdvisoryTransaction(pool, database => upsertAdvisories(database, advisories))
}
