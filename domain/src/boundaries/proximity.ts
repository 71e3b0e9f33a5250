import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'

import { calculateCourseToGeometry, type Course } from '../geo/nearestPoint'
import { type Coordinate, type Position, toCoordinate } from '../geo/position'
import { BOUNDARY_LINES, type Neighbour, NEIGHBOURS } from './boundaryLines'

type Polygon = { type: 'Polygon'; coordinates: Coordinate[][] }

function closeLine(neighbour: Neighbour, ...corners: Coordinate[]): Polygon {
  const line = BOUNDARY_LINES[neighbour]

  return { type: 'Polygon', coordinates: [[...line, ...corners, line[0]!]] }
}

// The side of the nearest segment is meaningless past the open end of a line: it would put the Andaman Islands beyond
// the Bangladesh line. Each line is therefore closed around its neighbour. The added corners are not boundaries, and
// only have to exclude Indian land and waters.
const AREAS_BEYOND: Record<Neighbour, Polygon> = {
  sri_lanka: closeLine('sri_lanka', [77.027778, 2], [85, 2], [85, 8]),
  maldives: closeLine('maldives', [70.252222, -3], [77.027778, -3]),
  bangladesh: closeLine('bangladesh', [92.3, 20.5], [92.3, 22.8], [89.155556, 22.8])
}

/** The course leads to the nearest point of the line. `isBeyond: false` does not mean that a position is in India. */
export type BoundaryProximity = Course & { neighbour: Neighbour; isBeyond: boolean }

/** A position exactly on the line counts as beyond it. */
export function isBeyondBoundary(position: Position, neighbour: Neighbour): boolean {
  return booleanPointInPolygon(toCoordinate(position), AREAS_BEYOND[neighbour])
}

/** Returns 0 for a position that is beyond the line. */
export function calculateDistanceToAreaBeyondKm(position: Position, neighbour: Neighbour): number {
  return calculateCourseToGeometry(position, AREAS_BEYOND[neighbour]).distanceKm
}

/** Returns the line that `position` is beyond, or else the nearest line. */
export function findNearestBoundary(position: Position): BoundaryProximity {
  const proximities = NEIGHBOURS.map(neighbour => ({
    ...calculateCourseToGeometry(position, { type: 'LineString', coordinates: BOUNDARY_LINES[neighbour] }),
    neighbour,
    isBeyond: isBeyondBoundary(position, neighbour)
  })).sort((first, second) => first.distanceKm - second.distanceKm)

  return proximities.find(proximity => proximity.isBeyond) ?? proximities[0]!
}
