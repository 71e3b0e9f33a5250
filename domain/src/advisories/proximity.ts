import { calculateCourseToGeometry, type Course } from '../geo/nearestPoint'
import type { Position } from '../geo/position'
import type { Advisory } from './advisory'
import { isAdvisoryActive } from './validity'

/** `course` leads to the nearest point of the geometry, and is `null` for an advisory without geometry. */
export type AdvisoryWithCourse = { advisory: Advisory; course: Course | null }
export type ZoneWithCourse = { advisory: Advisory; course: Course }

/** Nearest first. Advisories without geometry apply to the whole region, so they sort as distance 0. */
export function sortAdvisoriesByDistance(advisories: readonly Advisory[], origin: Position): AdvisoryWithCourse[] {
  return advisories
    .map(advisory => ({ advisory, course: advisory.geometry && calculateCourseToGeometry(origin, advisory.geometry) }))
    .sort((first, second) => (first.course?.distanceKm ?? 0) - (second.course?.distanceKm ?? 0))
}

/** Returns the active PFZ advisories, nearest first. */
export function listActiveZones(
  advisories: readonly Advisory[],
  origin: Position,
  currentTime: number
): ZoneWithCourse[] {
  const zones = advisories.filter(advisory => advisory.type === 'pfz' && isAdvisoryActive(advisory, currentTime))

  return sortAdvisoriesByDistance(zones, origin).filter((zone): zone is ZoneWithCourse => zone.course !== null)
}
