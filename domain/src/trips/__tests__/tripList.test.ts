import { describe, expect, it } from 'vitest'

import { buildTrip } from '../../records/__tests__/builders'
import { HOUR_MS } from '../../time/durations'
import { calculateTripDurationMs, groupTripsByStatus, listUpcomingTrips } from '../tripList'

const CURRENT_TIME = Date.parse('2027-01-10T06:00:00Z')

/** `day` is a two-digit day of January 2027, and also the id. */
function buildTripOnDay(day, status, overrides = {}) {
  const date = `2027-01-${day}`

  return buildTrip({ id: day, status, plannedStart: `${date}T00:00Z`, plannedEnd: `${date}T09:00Z`, ...overrides })
}

const listIds = trips => trips.map(trip => trip.id)

describe('groupTripsByStatus', () => {
  it('orders the groups and omits empty ones', () => {
    const trips = [buildTripOnDay('01', 'cancelled'), buildTripOnDay('11', 'planned'), buildTripOnDay('10', 'active')]

    expect(groupTripsByStatus(trips).map(group => group.status)).toEqual(['active', 'planned', 'cancelled'])
  })

  it('lists the next planned trip first', () => {
    const [group] = groupTripsByStatus([buildTripOnDay('12', 'planned'), buildTripOnDay('11', 'planned')])

    expect(listIds(group.trips)).toEqual(['11', '12'])
  })

  it('lists the completed trip with the latest actual departure first', () => {
    const delayedTrip = buildTripOnDay('01', 'completed', { actualStart: '2027-01-05T00:00Z' })
    const [group] = groupTripsByStatus([buildTripOnDay('02', 'completed'), delayedTrip])

    expect(listIds(group.trips)).toEqual(['01', '02'])
  })
})

describe('calculateTripDurationMs', () => {
  it.each([
    ['active', 5, null],
    ['completed', 3, '2027-01-10T04:00Z']
  ])('measures a trip that is %s as %d hours', (status, expectedHours, actualEnd) => {
    const trip = buildTripOnDay('10', status, { actualStart: '2027-01-10T01:00Z', actualEnd })

    expect(calculateTripDurationMs(trip, CURRENT_TIME)).toBe(expectedHours * HOUR_MS)
  })
})

describe('listUpcomingTrips', () => {
  it('returns an overdue active trip, then the planned trips within the forecast range', () => {
    const plannedTrips = ['05', '12', '11', '25'].map(day => buildTripOnDay(day, 'planned'))
    const trips = [...plannedTrips, buildTripOnDay('13', 'cancelled'), buildTripOnDay('09', 'active')]

    expect(listIds(listUpcomingTrips(trips, CURRENT_TIME))).toEqual(['09', '11', '12'])
  })

  it('stops at 30 forecast cells', () => {
    const waypoints = Array.from({ length: 12 }, (_, index) => ({ lat: 10 + index * 0.2, lon: 74 }))
    const trips = ['11', '12', '13'].map(day => buildTripOnDay(day, 'planned', { waypoints }))

    expect(listIds(listUpcomingTrips(trips, CURRENT_TIME))).toEqual(['11', '12'])
  })
})
