import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'

import { type Geometry, getGeometryPaths } from '../geo/geometry'
import { type Coordinate, type Position, toCoordinate, toPosition } from '../geo/position'
import { listRouteLegs } from '../trips/route'
import { isSegmentCrossingPath } from '../trips/segmentCrossing'
import { BOUNDARY_LINES, type Neighbour, NEIGHBOURS } from './boundaryLines'
import { isBeyondBoundary } from './proximity'

/** `beyond` applies only when the line is not crossed. */
export type BoundaryRelation = 'crosses' | 'beyond'

/** The leg leads from waypoint `legIndex` to waypoint `legIndex + 1`. */
export type BoundaryLeg = { legIndex: number; neighbour: Neighbour; relation: BoundaryRelation }

function getPathRelation(path: Coordinate[], neighbour: Neighbour): BoundaryRelation | null {
  const line = BOUNDARY_LINES[neighbour]
  if (path.slice(1).some((end, index) => isSegmentCrossingPath(path[index]!, end, line))) return 'crosses'

  return path.some(vertex => isBeyondBoundary(toPosition(vertex), neighbour)) ? 'beyond' : null
}

/** Returns the legs that cross a line or lie beyond one, in the order of the route. */
export function listBoundaryLegs(waypoints: readonly Position[]): BoundaryLeg[] {
  return listRouteLegs(waypoints).flatMap(({ start, end }, legIndex) =>
    NEIGHBOURS.flatMap(neighbour => {
      const relation = getPathRelation([toCoordinate(start), toCoordinate(end)], neighbour)

      return relation ? { legIndex, neighbour, relation } : []
    })
  )
}

/** Returns the neighbour beyond whose line any part of `geometry` lies, or `null`. */
export function findNeighbourOverlap(geometry: Geometry): Neighbour | null {
  const overlappedNeighbour = NEIGHBOURS.find(
    neighbour =>
      getGeometryPaths(geometry).some(path => getPathRelation(path, neighbour) !== null) ||
      // A polygon can enclose a whole line without crossing it.
      (geometry.type === 'Polygon' && booleanPointInPolygon(BOUNDARY_LINES[neighbour][0]!, geometry))
  )

  return overlappedNeighbour ?? null
}
