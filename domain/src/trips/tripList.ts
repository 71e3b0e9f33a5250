import type { Trip, TripStatus } from '../records/trip'
import { toEpochMs } from '../time/ist'
import { getForecastAvailability } from './routeForecast'
import { listRouteForecastCells } from './routeSampling'

const STATUS_ORDER: readonly TripStatus[] = ['active', 'planned', 'completed', 'cancelled']

/** Half of the forecasts that the phone stores, and of the cache misses that the server allows in an hour. */
const MAX_UPCOMING_CELL_COUNT = 30

export type TripGroup = { status: TripStatus; trips: Trip[] }

/** True until the trip is completed or cancelled. */
export function isTripOpen({ status }: Pick<Trip, 'status'>): boolean {
  return status === 'planned' || status === 'active'
}

/** An active trip needs one even after its planned return. */
export function needsForecast(trip: Trip, currentTime: number): boolean {
  return (
    trip.status === 'active' ||
    (trip.status === 'planned' && getForecastAvailability(trip, currentTime) === 'available')
  )
}

export function getDepartureTime(trip: Trip): string {
  return trip.actualStart ?? trip.plannedStart
}

/** The duration of an active trip runs until `currentTime`. */
export function calculateTripDurationMs(trip: Trip, currentTime: number): number {
  const endTime = trip.status === 'active' ? currentTime : toEpochMs(trip.actualEnd ?? trip.plannedEnd)

  return Math.max(0, endTime - toEpochMs(getDepartureTime(trip)))
}

/** The id breaks a tie, so that the order is the same on every phone. */
function compareDepartures(first: Trip, second: Trip): number {
  const firstTime = getDepartureTime(first)
  const secondTime = getDepartureTime(second)

  return (firstTime === secondTime ? first.id < second.id : firstTime < secondTime) ? -1 : 1
}

/** Omits empty groups. Planned trips are in order of departure, and all others latest first. */
export function groupTripsByStatus(trips: readonly Trip[]): TripGroup[] {
  return STATUS_ORDER.map(status => {
    const sortedTrips = trips.filter(trip => trip.status === status).sort(compareDepartures)

    return { status, trips: status === 'planned' ? sortedTrips : sortedTrips.reverse() }
  }).filter(group => group.trips.length > 0)
}

/**
 * Returns the trips whose forecasts are worth keeping current: the active ones, then the planned ones within the
 * forecast's range in order of departure, for as long as their cells total at most 30.
 */
export function listUpcomingTrips(trips: readonly Trip[], currentTime: number): Trip[] {
  const candidates = groupTripsByStatus(trips.filter(trip => needsForecast(trip, currentTime))).flatMap(
    group => group.trips
  )
  let cellCount = 0

  return candidates.filter(trip => {
    cellCount += listRouteForecastCells(trip.waypoints).length

    return cellCount <= MAX_UPCOMING_CELL_COUNT
  })
}
