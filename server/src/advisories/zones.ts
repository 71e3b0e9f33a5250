import { createHash } from 'node:crypto'

import type { AdvisoryInput } from '@chakara/domain/advisories/advisory'
import { calculateBounds, calculateDistanceToBoundsKm } from '@chakara/domain/geo/bounds'
import { type Geometry, getGeometryPaths } from '@chakara/domain/geo/geometry'
import { calculateCourseToGeometry } from '@chakara/domain/geo/nearestPoint'
import { type Coordinate, type Position, toPosition } from '@chakara/domain/geo/position'
import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { LANDING_CENTRES } from '@chakara/domain/regions/landingCentres'
import { REGION_IDS } from '@chakara/domain/regions/regions'

// Four decimals resolve 11 m.
const COORDINATE_DECIMAL_COUNT = 4
const MAX_DEPTH_POINT_DISTANCE_KM = 1

export type DepthPoint = Position & { depthM: number }

export function roundCoordinate([lon, lat]: Coordinate): Coordinate {
  return [roundToDecimals(lon, COORDINATE_DECIMAL_COUNT), roundToDecimals(lat, COORDINATE_DECIMAL_COUNT)]
}

/** Returns a version 8 UUID (RFC 9562) that depends on `key` only. */
export function deriveAdvisoryId(key: string): string {
  const hash = createHash('sha256').update(key).digest('hex')

  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
}

/** Takes the region and the title from the landing centre that is nearest to any point of `geometry`. */
export function locateZone(geometry: Geometry): Pick<AdvisoryInput, 'region' | 'title' | 'landingCentreName'> {
  const { region, name } = REGION_IDS.flatMap(region =>
    LANDING_CENTRES[region].map(centre => ({
      region,
      name: centre.name,
      distanceKm: calculateCourseToGeometry(centre, geometry).distanceKm
    }))
  ).reduce((nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest))

  return { region, title: `Off ${name}`, landingCentreName: name }
}

/** Returns the median depth, in whole metres, of the points within 1 km of `geometry`, or `null` without such points. */
export function calculateZoneDepthM(geometry: Geometry, depthPoints: DepthPoint[]): number | null {
  const bounds = calculateBounds(getGeometryPaths(geometry).flat().map(toPosition))
  const depths = depthPoints
    .filter(point => calculateDistanceToBoundsKm(point, bounds) <= MAX_DEPTH_POINT_DISTANCE_KM)
    .filter(point => calculateCourseToGeometry(point, geometry).distanceKm <= MAX_DEPTH_POINT_DISTANCE_KM)
    .map(point => point.depthM)
    .sort((first, second) => first - second)
  if (depths.length === 0) return null

  const middleIndex = (depths.length - 1) / 2

  return Math.round((depths[Math.floor(middleIndex)]! + depths[Math.ceil(middleIndex)]!) / 2)
}
