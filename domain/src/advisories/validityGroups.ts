import type { Position } from '../geo/position'
import type { Advisory } from './advisory'
import { type AdvisoryWithCourse, sortAdvisoriesByDistance } from './proximity'
import { getValidityState, isAdvisoryListed, type ValidityState } from './validity'

export type ValidityGroups = Record<ValidityState, AdvisoryWithCourse[]>

/** Returns the listed advisories by validity state, nearest first within each state. */
export function groupByValidity(
  advisories: readonly Advisory[],
  origin: Position,
  currentTime: number
): ValidityGroups {
  const groups: ValidityGroups = { active: [], upcoming: [], expired: [] }
  const listedAdvisories = advisories.filter(advisory => isAdvisoryListed(advisory, currentTime))
  for (const entry of sortAdvisoriesByDistance(listedAdvisories, origin)) {
    groups[getValidityState(entry.advisory, currentTime)].push(entry)
  }

  return groups
}
