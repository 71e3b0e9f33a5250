import type { Position } from '@chakara/domain/geo/position'
import {
  getInitialWaypointIndex,
  type RouteProgress,
  updateRouteProgress
} from '@chakara/domain/navigation/routeProgress'
import type { Trip } from '@chakara/domain/records/trip'
import { useProfile } from '@hooks/useProfile'
import { useSession } from '@hooks/useSession'
import { createStoredValue } from '@infrastructure/storage/storedValue'
import { useEffect, useState } from 'react'
import { z } from 'zod'

type NextWaypoint = {
  /** Equals the number of waypoints when the route is finished. */
  nextWaypointIndex: number
  selectWaypoint: (waypointIndex: number) => void
}

/** The caller must remount when `trip.id` changes. `position` is `null` while there is no live reading. */
export function useNextWaypoint({ id, waypoints }: Trip, position: Position | null): NextWaypoint {
  const { cacheStorage } = useSession()
  const { landingCentre } = useProfile()
  const [storedIndex] = useState(() =>
    createStoredValue(cacheStorage, `next-waypoint:${id}`, z.int().min(0).max(waypoints.length))
  )
  const [progress, setProgress] = useState<RouteProgress>(() => ({
    nextWaypointIndex: storedIndex.read() ?? getInitialWaypointIndex(waypoints, landingCentre),
    isArrivalSuspended: false
  }))

  const updatedProgress = position ? updateRouteProgress(progress, waypoints, position) : progress
  if (updatedProgress !== progress) setProgress(updatedProgress)

  const { nextWaypointIndex } = progress
  useEffect(() => {
    try {
      storedIndex.write(nextWaypointIndex)
    } catch {
      // With full storage the navigation continues from the index in memory.
    }
  }, [storedIndex, nextWaypointIndex])

  return {
    nextWaypointIndex,
    selectWaypoint: waypointIndex => setProgress({ nextWaypointIndex: waypointIndex, isArrivalSuspended: true })
  }
}
