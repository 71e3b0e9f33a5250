import type { Advisory } from '../advisories/advisory'
import { type Bounds, calculateBounds, isInsideBounds } from '../geo/bounds'
import { type Geometry, getGeometryPaths } from '../geo/geometry'
import { calculateDistanceKm } from '../geo/greatCircle'
import { findNearestPoint } from '../geo/nearestPoint'
import { type Coordinate, type Position, toCoordinate, toPosition } from '../geo/position'
import { listRouteLegs } from './route'
import { areBoundsOverlapping, isSegmentCrossingPath } from './segmentCrossing'

const ALONG_ROUTE_DISTANCE_KM = 5

/** More than `ALONG_ROUTE_DISTANCE_KM` in latitude and in longitude, everywhere in the chart area. */
const SEARCH_MARGIN_DEG = 0.051

export type RouteAdvisories = {
  /** A waypoint is inside the polygon, or within `ALONG_ROUTE_DISTANCE_KM` of the point or line. */
  alongRoute: Advisory[]
  /** Not in `alongRoute`, but a leg crosses the line or polygon, or passes within that distance of the point. */
  crossed: Advisory[]
}

type Segment = { start: Coordinate; end: Coordinate; bounds: Bounds }

/** A waypoint or leg outside these bounds cannot match, which avoids most of the per-vertex calculations. */
function calculateSearchBounds(geometry: Geometry): Bounds {
  const [west, south, east, north] = calculateBounds(getGeometryPaths(geometry)[0]!.map(toPosition))

  return [west - SEARCH_MARGIN_DEG, south - SEARCH_MARGIN_DEG, east + SEARCH_MARGIN_DEG, north + SEARCH_MARGIN_DEG]
}

function isNearGeometry(position: Position, geometry: Geometry): boolean {
  const maxDistanceKm = geometry.type === 'Polygon' ? 0 : ALONG_ROUTE_DISTANCE_KM

  return calculateDistanceKm(position, findNearestPoint(position, geometry)) <= maxDistanceKm
}

function isCrossingGeometry({ start, end }: Segment, geometry: Geometry): boolean {
  return geometry.type === 'Point'
    ? isNearGeometry(toPosition(geometry.coordinates), { type: 'LineString', coordinates: [start, end] })
    : getGeometryPaths(geometry).some(path => isSegmentCrossingPath(start, end, path))
}

/** Compares geometry only: the caller selects `advisories` by validity. Those without geometry are in neither group. */
export function findRouteAdvisories(waypoints: readonly Position[], advisories: readonly Advisory[]): RouteAdvisories {
  const segments = listRouteLegs(waypoints).map(({ start, end }) => ({
    start: toCoordinate(start),
    end: toCoordinate(end),
    bounds: calculateBounds([start, end])
  }))
  const groups: RouteAdvisories = { alongRoute: [], crossed: [] }

  for (const advisory of advisories) {
    const { geometry } = advisory
    if (!geometry) continue

    const bounds = calculateSearchBounds(geometry)
    if (waypoints.some(waypoint => isInsideBounds(waypoint, bounds) && isNearGeometry(waypoint, geometry))) {
      groups.alongRoute.push(advisory)
    } else if (
      segments.some(segment => areBoundsOverlapping(segment.bounds, bounds) && isCrossingGeometry(segment, geometry))
    ) {
      groups.crossed.push(advisory)
    }
  }

  return groups
}
