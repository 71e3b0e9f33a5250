import type { Advisory } from '@chakara/domain/advisories/advisory'
import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { isInsideChartArea } from '@chakara/domain/geo/bounds'
import type { Position } from '@chakara/domain/geo/position'
import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { Chart } from '@components/Chart/Chart'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useProfile } from '@hooks/useProfile'
import type { ComponentProps, ReactNode } from 'react'

/** About 35 km. */
const SURROUNDINGS_RADIUS_DEG = 0.3
const MAX_FOCUSED_ZONE_DISTANCE_KM = 100

type RouteChartProps = Omit<ComponentProps<typeof Chart>, 'focusPositions'> & {
  waypoints: readonly Position[]
  /** Today's advisories say nothing about a past trip. */
  hasAdvisories: boolean
}

/** Until there is a leg, the focus is the start and the sea around the nearest zone. */
function listStartFocusPositions(start: Position, advisories: readonly Advisory[], currentTime: number): Position[] {
  const course = listActiveZones(advisories, start, currentTime)[0]?.course
  const { lat, lon } = course && course.distanceKm <= MAX_FOCUSED_ZONE_DISTANCE_KM ? course.position : start
  const offsets = [-SURROUNDINGS_RADIUS_DEG, SURROUNDINGS_RADIUS_DEG]

  return [start, ...offsets.map(offset => ({ lat: lat + offset, lon: lon + offset }))]
}

export function RouteChart({ waypoints, hasAdvisories, ...chartProps }: RouteChartProps): ReactNode {
  const { landingCentre } = useProfile()
  const currentTime = useCurrentTime()
  const { advisories } = useAdvisories(hasAdvisories ? findNearbyRegionIds([landingCentre, ...waypoints]) : [])
  const chartWaypoints = waypoints.filter(isInsideChartArea)
  const start = chartWaypoints[0] ?? landingCentre

  return (
    <Chart
      {...chartProps}
      focusPositions={
        chartWaypoints.length > 1 ? chartWaypoints : listStartFocusPositions(start, advisories, currentTime)
      }
      advisories={advisories.filter(advisory => isAdvisoryActive(advisory, currentTime))}
      routes={[waypoints]}
      waypoints={waypoints}
      markedPosition={landingCentre}
    />
  )
}
