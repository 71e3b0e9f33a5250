import { isInsideChartArea } from '../geo/bounds'
import { type Geometry, getGeometryPaths, isRingSelfCrossing, MAX_VERTEX_COUNT } from '../geo/geometry'
import { type Coordinate, type Position, toCoordinate, toPosition } from '../geo/position'

export const GEOMETRY_TYPES = ['Point', 'LineString', 'Polygon'] as const
export type GeometryType = Geometry['type']

export const MIN_VERTEX_COUNTS: Record<GeometryType, number> = { Point: 1, LineString: 2, Polygon: 3 }

/** A geometry that can be incomplete. For a polygon, `vertices` is the outer ring without its closing position. */
export type GeometryDraft = { type: GeometryType; vertices: Position[]; holes: Coordinate[][] }

export type GeometryErrorCode = 'too_few_vertices' | 'too_many_vertices' | 'outside_chart' | 'self_crossing'

export function createEmptyDraft(type: GeometryType): GeometryDraft {
  return { type, vertices: [], holes: [] }
}

export function toGeometryDraft(geometry: Geometry): GeometryDraft {
  const [path = [], ...holes] = getGeometryPaths(geometry)
  const coordinates = geometry.type === 'Polygon' ? path.slice(0, -1) : path

  return { type: geometry.type, vertices: coordinates.map(toPosition), holes }
}

export function changeDraftType({ vertices }: GeometryDraft, type: GeometryType): GeometryDraft {
  return { type, vertices: type === 'Point' ? vertices.slice(0, 1) : vertices, holes: [] }
}

/** Replaces the vertex of a point. */
export function appendVertex(draft: GeometryDraft, position: Position): GeometryDraft {
  return { ...draft, vertices: draft.type === 'Point' ? [position] : [...draft.vertices, position] }
}

export function moveVertex(draft: GeometryDraft, vertexIndex: number, position: Position): GeometryDraft {
  return { ...draft, vertices: draft.vertices.map((vertex, index) => (index === vertexIndex ? position : vertex)) }
}

export function removeVertex(draft: GeometryDraft, vertexIndex: number): GeometryDraft {
  return { ...draft, vertices: draft.vertices.filter((_, index) => index !== vertexIndex) }
}

/** A double tap or a typed closing position repeats a vertex, which `isRingSelfCrossing` reports as a crossing. */
function removeRepeatedVertices({ type, vertices }: GeometryDraft): Position[] {
  return vertices.filter(({ lat, lon }, index) => {
    const nextVertex = vertices[type === 'Polygon' ? (index + 1) % vertices.length : index + 1]

    return lat !== nextVertex?.lat || lon !== nextVertex.lon
  })
}

/** Returns `null` when `draft` has too few vertices. The result can have any other `GeometryErrorCode`. */
export function buildDraftGeometry(draft: GeometryDraft): Geometry | null {
  const { type, holes } = draft
  const coordinates = removeRepeatedVertices(draft).map(toCoordinate)
  if (coordinates.length < MIN_VERTEX_COUNTS[type]) return null

  switch (type) {
    case 'Point':
      return { type, coordinates: coordinates[0]! }
    case 'LineString':
      return { type, coordinates }
    case 'Polygon':
      return { type, coordinates: [[...coordinates, coordinates[0]!], ...holes] }
  }
}

export function findGeometryError(draft: GeometryDraft): GeometryErrorCode | null {
  const geometry = buildDraftGeometry(draft)
  if (!geometry) return 'too_few_vertices'

  const [path = []] = getGeometryPaths(geometry)
  if (path.length > MAX_VERTEX_COUNT) return 'too_many_vertices'
  if (!draft.vertices.every(isInsideChartArea)) return 'outside_chart'

  return geometry.type === 'Polygon' && isRingSelfCrossing(path) ? 'self_crossing' : null
}
