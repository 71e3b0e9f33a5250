import type { RoutePlan } from '@chakara/domain/trips/routeForecast'
import { useWatch } from 'react-hook-form'

import type { TripControl } from './useTripForm'

/** The route and times as currently edited. A trip that has started counts from its actual departure. */
export function useRoutePlan(control: TripControl): RoutePlan {
  const [waypoints, plannedStart, plannedEnd, actualStart] = useWatch({
    control,
    name: ['waypoints', 'plannedStart', 'plannedEnd', 'actualStart']
  })

  return { waypoints, plannedStart: actualStart ?? plannedStart, plannedEnd }
}
