import type { Trip, TripStatus } from '../records/trip'
import { toEpochMs, toIsoString } from '../time/ist'

function assertStatus(trip: Trip, expectedStatus: TripStatus): void {
  if (trip.status !== expectedStatus) {
    throw new Error(`trip.status must be "${expectedStatus}", received "${trip.status}"`)
  }
}

export function startTrip(trip: Trip, currentTime: number): Trip {
  assertStatus(trip, 'planned')

  return { ...trip, status: 'active', actualStart: toIsoString(currentTime) }
}

export function endTrip(trip: Trip, currentTime: number): Trip {
  assertStatus(trip, 'active')
  // The clock can be set back during a trip.
  const endTime = Math.max(currentTime, toEpochMs(trip.actualStart ?? currentTime))

  return { ...trip, status: 'completed', actualEnd: toIsoString(endTime) }
}

export function cancelTrip(trip: Trip): Trip {
  assertStatus(trip, 'planned')

  return { ...trip, status: 'cancelled' }
}

export function canEditWaypoints(trip: Pick<Trip, 'status'>): boolean {
  return trip.status === 'planned'
}
