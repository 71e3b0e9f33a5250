import type { Advisory } from '../advisories/advisory'
import { getValidityState, isAdvisoryActive } from '../advisories/validity'
import { findRouteAdvisories, type RouteAdvisories } from './routeAdvisories'
import type { RoutePlan } from './routeForecast'

export type TripAdvisories = RouteAdvisories & {
  /** Official warnings without geometry, which apply to their whole region. */
  regionWarnings: Advisory[]
}

/** Selects from the published `advisories` those that are active, or that become active before the return. */
export function findTripAdvisories(
  { waypoints, plannedEnd }: RoutePlan,
  advisories: readonly Advisory[],
  currentTime: number
): TripAdvisories {
  const candidates = advisories.filter(
    advisory =>
      isAdvisoryActive(advisory, currentTime) ||
      (getValidityState(advisory, currentTime) === 'upcoming' && advisory.validFrom <= plannedEnd)
  )

  return {
    ...findRouteAdvisories(waypoints, candidates),
    regionWarnings: candidates.filter(({ type, geometry }) => type === 'warning' && geometry === null)
  }
}

/** True when a warning for the route or its regions is valid at some time between departure and return. */
export function hasOfficialWarning(plan: RoutePlan, advisories: readonly Advisory[], currentTime: number): boolean {
  const warnings = advisories.filter(({ type, validTo }) => type === 'warning' && validTo >= plan.plannedStart)

  return Object.values(findTripAdvisories(plan, warnings, currentTime)).some(group => group.length > 0)
}
