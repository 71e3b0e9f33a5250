import { MAX_ADVISORY_BATCH_SIZE } from '@chakara/domain/advisories/advisory'
import { chartCoordinateSchema, type Geometry, MAX_VERTEX_COUNT } from '@chakara/domain/geo/geometry'
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@chakara/domain/geo/greatCircle'
import type { Coordinate } from '@chakara/domain/geo/position'
import { simplify } from '@turf/simplify'
import { z } from 'zod'

import { roundCoordinate } from '../../advisories/zones'
import { OperatorError } from '../../OperatorError'
import { readInputFile } from './inputFile'

// 100 m of latitude. A degree of longitude is shorter, so the deviation is at most 100 m in every direction.
const TOLERANCE_DEG = 0.1 / (EARTH_RADIUS_KM * RADIANS_PER_DEGREE)

function simplifyLine(coordinates: Coordinate[]): Coordinate[] {
  const line = simplify({ type: 'LineString', coordinates }, { tolerance: TOLERANCE_DEG, highQuality: true })

  return line.coordinates.map(roundCoordinate)
}

// A GeoJSON position can have an altitude as its third element.
const vertexSchema = z
  .array(z.number())
  .transform(position => position.slice(0, 2))
  .pipe(chartCoordinateSchema)

const lineSchema = z
  .array(vertexSchema)
  .min(2, 'must have at least 2 vertices')
  .transform(simplifyLine)
  .refine(
    line => line.length <= MAX_VERTEX_COUNT,
    `must have at most ${MAX_VERTEX_COUNT} vertices after simplification`
  )

// The properties of INCOIS's features are unreliable, so only the geometry is read.
const featureSchema = z.object({
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) })
    ],
    'must be a LineString or MultiLineString'
  )
})

const featureCollectionSchema = z.object({ features: z.array(z.unknown()).min(1).max(MAX_ADVISORY_BATCH_SIZE) })

function parseJsonFile(filePath: string, content: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(content))
  } catch (error) {
    throw new OperatorError(`${filePath} is not valid JSON: ${(error as Error).message}`)
  }
}

function parseFeatureLines(feature: unknown, location: string): Coordinate[][] {
  const result = featureSchema.safeParse(feature)
  if (!result.success) {
    const { path, message } = result.error.issues[0]!
    throw new OperatorError(`${location}: ${path.join('.')}: ${message}`)
  }

  const { geometry } = result.data

  return geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates
}

/** Returns one simplified LineString for each part of each feature. */
export async function readPfzLines(filePath: string): Promise<Geometry[]> {
  const collection = featureCollectionSchema.safeParse(parseJsonFile(filePath, await readInputFile(filePath))).data
  if (!collection) {
    throw new OperatorError(
      `${filePath}: expected a GeoJSON FeatureCollection of 1 to ${MAX_ADVISORY_BATCH_SIZE} features`
    )
  }

  return collection.features
    .flatMap((feature, index) => parseFeatureLines(feature, `${filePath}, feature ${index + 1}`))
    .map(coordinates => ({ type: 'LineString', coordinates }))
}
