import type { Bounds } from '../geo/bounds'
import type { Coordinate } from '../geo/position'

/** Positive when `point` is left of the line from `start` to `end`, negative when right, and 0 when on it. */
function calculateOrientation(start: Coordinate, end: Coordinate, point: Coordinate): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0])
}

function areRangesOverlapping(firstStart: number, firstEnd: number, secondStart: number, secondEnd: number): boolean {
  return (
    Math.max(firstStart, firstEnd) >= Math.min(secondStart, secondEnd) &&
    Math.max(secondStart, secondEnd) >= Math.min(firstStart, firstEnd)
  )
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    areRangesOverlapping(first[0], first[2], second[0], second[2]) &&
    areRangesOverlapping(first[1], first[3], second[1], second[3])
  )
}

/** Segments are straight in longitude and latitude. Touching counts as crossing. */
export function isSegmentCrossingPath(start: Coordinate, end: Coordinate, path: readonly Coordinate[]): boolean {
  let previousVertex = path[0]!
  let previousOrientation = calculateOrientation(start, end, previousVertex)
  for (const vertex of path) {
    const orientation = calculateOrientation(start, end, vertex)
    const isCrossing =
      previousOrientation * orientation <= 0 &&
      calculateOrientation(previousVertex, vertex, start) * calculateOrientation(previousVertex, vertex, end) <= 0 &&
      // The orientations are all 0 for collinear segments, also when they are apart.
      areRangesOverlapping(start[0], end[0], previousVertex[0], vertex[0]) &&
      areRangesOverlapping(start[1], end[1], previousVertex[1], vertex[1])
    if (isCrossing) return true

    previousVertex = vertex
    previousOrientation = orientation
  }

  return false
}
