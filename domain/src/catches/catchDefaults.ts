import type { Trip } from '../records/trip'
import { MINUTE_MS } from '../time/durations'
import { toEpochMs, toIsoString } from '../time/ist'
import { groupTripsByStatus } from '../trips/tripList'

const MAX_GPS_CATCH_AGE_MS = 30 * MINUTE_MS
const MAX_SELECTABLE_TRIP_COUNT = 30

/** A catch that is added to a completed trip is dated at the trip's end. */
export function getDefaultCatchTime(trip: Trip | null, currentTime: number): string {
  return trip?.status === 'completed' ? (trip.actualEnd ?? trip.plannedEnd) : toIsoString(currentTime)
}

/** False when the boat has left the position of the catch: `trip` is completed, or `caughtAt` is over 30 min ago. */
export function canUseGpsPosition(trip: Trip | null, caughtAt: string, currentTime: number): boolean {
  return trip?.status !== 'completed' && currentTime - toEpochMs(caughtAt) <= MAX_GPS_CATCH_AGE_MS
}

/** Returns the active and the latest completed trips, 30 at most, and in addition `selectedTrip`. */
export function listSelectableTrips(trips: readonly Trip[], selectedTrip: Trip | null): Trip[] {
  const startedTrips = groupTripsByStatus(trips)
    .filter(({ status }) => status === 'active' || status === 'completed')
    .flatMap(group => group.trips)
    .slice(0, MAX_SELECTABLE_TRIP_COUNT)

  return !selectedTrip || startedTrips.some(({ id }) => id === selectedTrip.id)
    ? startedTrips
    : [...startedTrips, selectedTrip]
}

/** Two phones can each start a trip while offline. The later one is returned. */
export function findActiveTrip(trips: readonly Trip[]): Trip | undefined {
  return listSelectableTrips(trips, null).find(({ status }) => status === 'active')
}
