import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'

import { type Geometry, getGeometryPaths } from './geometry'
import { calculateBearingDeg, calculateDistanceKm, RADIANS_PER_DEGREE } from './greatCircle'
import { type Coordinate, type Position, toCoordinate } from './position'

/** A destination with its true bearing and distance from an origin. */
export type Course = { position: Position; bearingDeg: number; distanceKm: number }

export function calculateCourse(origin: Position, destination: Position): Course {
  return {
    position: destination,
    bearingDeg: calculateBearingDeg(origin, destination),
    distanceKm: calculateDistanceKm(origin, destination)
  }
}

/** Uses an equirectangular projection centred on `origin`, where `lonScale` is the cosine of its latitude. */
function projectOntoSegment(origin: Position, start: Coordinate, end: Coordinate, lonScale: number): Position {
  const segmentX = (end[0] - start[0]) * lonScale
  const segmentY = end[1] - start[1]
  const squaredLength = segmentX ** 2 + segmentY ** 2
  const dotProduct = (origin.lon - start[0]) * lonScale * segmentX + (origin.lat - start[1]) * segmentY
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(dotProduct / squaredLength, 0), 1)

  return { lat: start[1] + fraction * segmentY, lon: start[0] + fraction * (end[0] - start[0]) }
}

/** Returns `origin` itself when it is inside a polygon. */
export function findNearestPoint(origin: Position, geometry: Geometry): Position {
  let nearestPoint: Position = { lat: origin.lat, lon: origin.lon }
  if (geometry.type === 'Polygon' && booleanPointInPolygon(toCoordinate(origin), geometry)) return nearestPoint

  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE)
  let minSquaredDistance = Infinity
  for (const path of getGeometryPaths(geometry)) {
    path.forEach((start, index) => {
      const candidate = projectOntoSegment(origin, start, path[index + 1] ?? start, lonScale)
      const squaredDistance = ((candidate.lon - origin.lon) * lonScale) ** 2 + (candidate.lat - origin.lat) ** 2
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance
        nearestPoint = candidate
      }
    })
  }

  return nearestPoint
}

export function calculateCourseToGeometry(origin: Position, geometry: Geometry): Course {
  return calculateCourse(origin, findNearestPoint(origin, geometry))
}
