import { parseArgs } from 'node:util'

import { type Advisory, advisoryInputSchema } from '@chakara/domain/advisories/advisory'
import type { Geometry } from '@chakara/domain/geo/geometry'
import { REGION_IDS, REGIONS } from '@chakara/domain/regions/regions'
import { getIstDate, getIstDayEnd, toIsoString } from '@chakara/domain/time/ist'
import { dateSchema } from '@chakara/domain/validation/primitives'

import { buildDraft } from '../advisories/lifecycle'
import { findAdvisoriesById, runAdvisoryTransaction, upsertAdvisories } from '../advisories/queries'
import { calculateZoneDepthM, type DepthPoint, deriveAdvisoryId, locateZone } from '../advisories/zones'
import type { Queryable } from '../database/pool'
import { OperatorError } from '../OperatorError'
import type { AdminCommand } from './AdminCommand'
import { getFilePath, parseOption } from './input/commandArguments'
import { readDepthTable } from './input/depthTable'
import { readPfzLines } from './input/pfzLines'

type LoadResult = { added: Advisory[]; updated: Advisory[]; unchanged: Advisory[] }

function buildZoneDraft(line: Geometry, depthPoints: DepthPoint[], lastDate: string, currentTime: number): Advisory {
  const input = advisoryInputSchema.parse({
    ...locateZone(line),
    type: 'pfz',
    geometry: line,
    depthM: calculateZoneDepthM(line, depthPoints),
    validFrom: toIsoString(currentTime),
    validTo: toIsoString(getIstDayEnd(lastDate)),
    body: '',
    sourceAgency: 'INCOIS'
  })

  // The id depends on the geometry only, so a line is stored once, whatever the date or the options.
  return buildDraft(deriveAdvisoryId(JSON.stringify(line.coordinates)), input, currentTime)
}

/**
 * A repeated load supplies a missing depth. It corrects `validTo` only for an unpublished line, and only on the day of
 * the first load: on a later day the same file is outdated, and a new `validTo` would present it as current.
 */
function mergeReloadedZone(stored: Advisory, draft: Advisory): Advisory {
  const isValidToEditable =
    stored.status !== 'published' && getIstDate(stored.validFrom) === getIstDate(draft.validFrom)

  return {
    ...stored,
    depthM: stored.depthM ?? draft.depthM,
    validTo: isValidToEditable ? draft.validTo : stored.validTo,
    updatedAt: draft.updatedAt
  }
}

async function storeZones(database: Queryable, drafts: Advisory[]): Promise<LoadResult> {
  const draftsById = new Map(drafts.map(draft => [draft.id, draft]))
  const storedById = await findAdvisoriesById(database, [...draftsById.keys()])
  const result: LoadResult = { added: [], updated: [], unchanged: [] }
  for (const draft of draftsById.values()) {
    const stored = storedById.get(draft.id)
    const zone = stored ? mergeReloadedZone(stored, draft) : draft
    if (!stored) result.added.push(zone)
    else if (zone.depthM !== stored.depthM || zone.validTo !== stored.validTo) result.updated.push(zone)
    else result.unchanged.push(stored)
  }
  await upsertAdvisories(database, [...result.added, ...result.updated])

  return result
}

function formatResult({ added, updated, unchanged }: LoadResult, lastDate: string): string {
  const zones = [...added, ...updated, ...unchanged]
  const outputLines = [`Drafts added: ${added.length}`]
  for (const region of REGION_IDS) {
    const draftCount = added.filter(zone => zone.region === region).length
    if (draftCount > 0) outputLines.push(`  ${REGIONS[region].name}: ${draftCount}`)
  }
  if (added.length < zones.length) {
    outputLines.push(`Already loaded: ${zones.length - added.length} (${updated.length} updated)`)
  }

  const validZoneCount = zones.filter(zone => getIstDate(zone.validTo) === lastDate).length
  outputLines.push(
    `With a depth: ${zones.filter(zone => zone.depthM !== null).length} of ${zones.length}`,
    `Valid until ${lastDate} 23:59 IST: ${validZoneCount} of ${zones.length}`
  )
  if (validZoneCount < zones.length) {
    outputLines.push('--valid-to does not change lines that are published or were first loaded on an earlier day.')
  }

  return outputLines.join('\n')
}

export const loadAdvisoriesCommand: AdminCommand = {
  name: 'load-advisories',
  usage: 'LINES.geojson --valid-to YYYY-MM-DD [--table TEXT.csv]',
  description: 'Creates PFZ drafts, valid from now until the end of that IST day. The table supplies depths.',
  async run(commandArguments, { pool, currentTime }) {
    const { positionals, values } = parseArgs({
      args: commandArguments,
      options: { 'valid-to': { type: 'string' }, table: { type: 'string' } },
      allowPositionals: true
    })
    const lastDate = parseOption(values['valid-to'], dateSchema, '--valid-to must be a date as YYYY-MM-DD')
    if (getIstDayEnd(lastDate) <= currentTime) {
      throw new OperatorError(`--valid-to ${lastDate} is in the past; the IST date is ${getIstDate(currentTime)}`)
    }

    const lines = await readPfzLines(getFilePath(positionals))
    const depthPoints = values.table === undefined ? [] : await readDepthTable(values.table)
    const drafts = lines.map(line => buildZoneDraft(line, depthPoints, lastDate, currentTime))

    return formatResult(await runAdvisoryTransaction(pool, database => storeZones(database, drafts)), lastDate)
  }
}
