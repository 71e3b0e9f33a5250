import { MIN_WAYPOINT_COUNT } from '@chakara/domain/records/trip'
import { ClockNotice } from '@features/Safety/ClockNotice'
import type { ReactNode } from 'react'

import { RouteAdvisorySection } from './RouteAdvisorySection'
import { RouteForecastSection } from './RouteForecastSection'
import { useRoutePlan } from './useRoutePlan'
import type { TripControl } from './useTripForm'

/** The forecast and advisories of the route as it is currently edited. */
export function RouteConditions({ control }: { control: TripControl }): ReactNode {
  const plan = useRoutePlan(control)
  if (plan.waypoints.length < MIN_WAYPOINT_COUNT) return null

  return (
    <>
      <ClockNotice />
      <RouteForecastSection plan={plan} />
      <RouteAdvisorySection plan={plan} />
    </>
  )
}
