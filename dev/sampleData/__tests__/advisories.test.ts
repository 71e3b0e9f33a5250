import { readFileSync } from 'node:fs'

import { getValidityState, isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { calculateBounds, isInsideBounds } from '@chakara/domain/geo/bounds'
import { getGeometryPaths } from '@chakara/domain/geo/geometry'
import { calculateCourseToGeometry } from '@chakara/domain/geo/nearestPoint'
import { toPosition } from '@chakara/domain/geo/position'
import { REGION_IDS } from '@chakara/domain/regions/regions'
import { DAY_MS } from '@chakara/domain/time/durations'
import { setUpTestDatabase, TEST_TIME } from '@chakara/server/__tests__/support/testServer'
import { startAdvisoryServer } from '@chakara/server/advisories/__tests__/support/advisoryServer'
import { listPublishedAdvisories } from '@chakara/server/advisories/queries'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import { beforeEach, describe, expect, it } from 'vitest'

import { seedSampleAdvisories } from '../advisories'

const database = setUpTestDatabase()

const landFile = readFileSync(new URL('../../../chart/sources/land.geojson', import.meta.url))
const landAreas = JSON.parse(landFile).features.map(({ geometry: polygon }) => {
  const shoreline = polygon.coordinates[0].map(toPosition)

  return { polygon, shoreline, bounds: calculateBounds(shoreline) }
})

function hasBoundsOverlap(first, second) {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
}

/** The distance to the shoreline detects an island that lies between two vertices or inside a polygon. */
function isAtSea(geometry) {
  const vertices = getGeometryPaths(geometry).flat()
  const bounds = calculateBounds(vertices.map(toPosition))
  const isNearGeometry = position =>
    isInsideBounds(position, bounds) && calculateCourseToGeometry(position, geometry).distanceKm < 2

  return !landAreas
    .filter(land => hasBoundsOverlap(land.bounds, bounds))
    .some(
      land =>
        vertices.some(vertex => booleanPointInPolygon(vertex, land.polygon)) || land.shoreline.some(isNearGeometry)
    )
}

async function queryRows(text) {
  return (await database.pool.query(text)).rows
}

async function listActiveTypes(region, currentTime) {
  const advisories = await listPublishedAdvisories(database.pool, region, currentTime)

  return advisories.filter(advisory => isAdvisoryActive(advisory, currentTime)).map(advisory => advisory.type)
}

describe('seedSampleAdvisories', () => {
  beforeEach(() => seedSampleAdvisories(database.pool, TEST_TIME))

  it('puts every geometry at sea', async () => {
    const advisories = await queryRows('SELECT title, geometry FROM advisories WHERE geometry IS NOT NULL')

    expect(advisories.filter(advisory => !isAtSea(advisory.geometry)).map(advisory => advisory.title)).toEqual([])
  })

  it('gives every region active zones, a bloom, currents and a tide note', async () => {
    for (const region of REGION_IDS) {
      expect(await listActiveTypes(region, TEST_TIME), region).toEqual(
        expect.arrayContaining(['pfz', 'bloom', 'current', 'tide_note'])
      )
    }
  })

  it('lists a zone that expired yesterday', async () => {
    const advisories = await listPublishedAdvisories(database.pool, 'kerala', TEST_TIME)

    expect(advisories.filter(advisory => getValidityState(advisory, TEST_TIME) === 'expired')).toMatchObject([
      { type: 'pfz', validTo: '2027-01-07T18:29:59.999Z' }
    ])
  })

  it('has a high bloom in Goa and a warning in Odisha only', async () => {
    const rows = await queryRows("SELECT region, alert_kind FROM advisories WHERE alert_kind <> 'pfz' ORDER BY region")

    expect(rows).toEqual([
      { region: 'goa', alert_kind: 'high_bloom' },
      { region: 'odisha', alert_kind: 'warning' }
    ])
  })

  it('labels every advisory as sample data', async () => {
    expect(await queryRows('SELECT DISTINCT source_agency FROM advisories')).toEqual([{ source_agency: 'Sample data' }])
  })

  it.each([0, 1, 30])('has the same active advisories after a second call %i days later', async dayCount => {
    const expectedTypes = await listActiveTypes('kerala', TEST_TIME)
    const laterTime = TEST_TIME + dayCount * DAY_MS

    await seedSampleAdvisories(database.pool, laterTime)

    expect(await listActiveTypes('kerala', laterTime)).toEqual(expectedTypes)
  })

  it('does not change an advisory that an editor created', async () => {
    const server = await startAdvisoryServer(database)
    const draft = await server.createDraft({ sourceAgency: 'Sample data' })

    await seedSampleAdvisories(database.pool, TEST_TIME)

    expect(await server.listAsEditor({ status: 'draft' })).toContainEqual(draft)
  })
})
