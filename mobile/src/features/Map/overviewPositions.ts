import type { ZoneWithCourse } from '@chakara/domain/advisories/proximity'
import type { Position } from '@chakara/domain/geo/position'
import { padPosition } from '@infrastructure/chart/camera'

const MAX_ZONE_COUNT = 5
const MAX_DISTANCE_BEYOND_NEAREST_KM = 40
const ZONE_MARGIN_KM = 12
const LANDING_CENTRE_MARGIN_KM = 20
const EMPTY_MARGIN_KM = 60

/** Frames the landing centre with its nearest zones. `zones` are sorted nearest first. */
export function listOverviewPositions(landingCentre: Position, zones: readonly ZoneWithCourse[]): Position[] {
  const [nearestZone] = zones
  if (!nearestZone) return padPosition(landingCentre, EMPTY_MARGIN_KM)

  const maxDistanceKm = nearestZone.course.distanceKm + MAX_DISTANCE_BEYOND_NEAREST_KM
  const framedZones = zones.slice(0, MAX_ZONE_COUNT).filter(({ course }) => course.distanceKm <= maxDistanceKm)

  return [
    ...padPosition(landingCentre, LANDING_CENTRE_MARGIN_KM),
    ...framedZones.flatMap(({ course }) => padPosition(course.position, ZONE_MARGIN_KM))
  ]
}
