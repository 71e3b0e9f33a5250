import { kinks } from '@turf/kinks'
import { z } from 'zod'

import { CHART_BOUNDS, isInsideChartArea } from './bounds'
import { type Coordinate, toPosition } from './position'

export const MAX_VERTEX_COUNT = 1000

const [west, south, east, north] = CHART_BOUNDS

export const chartCoordinateSchema = z
  .tuple([z.number(), z.number()])
  .refine(coordinate => isInsideChartArea(toPosition(coordinate)), {
    error: issue =>
      `[lon, lat] ${JSON.stringify(issue.input)} is outside the chart area (lon ${west} to ${east}, lat ${south} to ${north})`
  })

function isRingClosed(ring: Coordinate[]): boolean {
  return String(ring[0]) === String(ring.at(-1))
}

export function isRingSelfCrossing(ring: Coordinate[]): boolean {
  return kinks({ type: 'Polygon', coordinates: [ring] }).features.length > 0
}

const ringSchema = z
  .array(chartCoordinateSchema)
  .min(4, { abort: true })
  .max(MAX_VERTEX_COUNT, { abort: true })
  .refine(isRingClosed, 'the first and last positions of a ring must be equal')
  .refine(ring => !isRingSelfCrossing(ring), 'a ring must not cross itself')

/** A GeoJSON geometry inside the chart area. */
export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: chartCoordinateSchema }),
  z.object({ type: z.literal('LineString'), coordinates: z.array(chartCoordinateSchema).min(2).max(MAX_VERTEX_COUNT) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema).min(1).max(10) })
])
export type Geometry = z.infer<typeof geometrySchema>

/** Returns each connected sequence of vertices: one for a point or line, one per ring for a polygon. */
export function getGeometryPaths(geometry: Geometry): Coordinate[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]]
    case 'LineString':
      return [geometry.coordinates]
    case 'Polygon':
      return geometry.coordinates
  }
}
