import type { Position } from '@chakara/domain/geo/position'
import { useProfile } from '@hooks/useProfile'
import { useRecords } from '@hooks/useRecords'

/** Returns the waypoints of planned and active trips, and none while record-keeping is off. */
export function useSavedRoutes(): Position[][] {
  const { recordKeeping } = useProfile()

  return useRecords('trips')
    .filter(({ status }) => recordKeeping && (status === 'planned' || status === 'active'))
    .map(({ waypoints }) => waypoints)
}
