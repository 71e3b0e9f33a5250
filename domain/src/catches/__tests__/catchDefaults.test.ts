import { describe, expect, it } from 'vitest'

import { buildId, buildTrip } from '../../records/__tests__/builders'
import { canUseGpsPosition, findActiveTrip, getDefaultCatchTime, listSelectableTrips } from '../catchDefaults'

const CURRENT_TIME = Date.parse('2027-01-10T04:00:00Z')

describe('getDefaultCatchTime', () => {
  it('returns the current time for an active trip', () => {
    expect(getDefaultCatchTime(buildTrip({ status: 'active' }), CURRENT_TIME)).toBe('2027-01-10T04:00:00.000Z')
  })

  it('returns the end of a completed trip', () => {
    const trip = buildTrip({ status: 'completed', actualEnd: '2027-01-08T11:00:00.000Z' })

    expect(getDefaultCatchTime(trip, CURRENT_TIME)).toBe('2027-01-08T11:00:00.000Z')
  })
})

describe('canUseGpsPosition', () => {
  it('returns true for a catch 30 minutes ago', () => {
    expect(canUseGpsPosition(null, '2027-01-10T03:30:00Z', CURRENT_TIME)).toBe(true)
  })

  it('returns false for a catch 31 minutes ago', () => {
    expect(canUseGpsPosition(null, '2027-01-10T03:29:00Z', CURRENT_TIME)).toBe(false)
  })

  it('returns false for a trip that ended a minute ago', () => {
    expect(canUseGpsPosition(buildTrip({ status: 'completed' }), '2027-01-10T03:59:00Z', CURRENT_TIME)).toBe(false)
  })
})

describe('findActiveTrip', () => {
  it('returns the later of two active trips', () => {
    const earlier = buildTrip({ status: 'active', actualStart: '2027-01-08T04:00:00.000Z' })
    const later = buildTrip({ status: 'active', actualStart: '2027-01-09T04:00:00.000Z' })

    expect(findActiveTrip([earlier, later])).toBe(later)
  })

  it('returns undefined when no trip is active', () => {
    expect(findActiveTrip([buildTrip({ status: 'completed' })])).toBeUndefined()
  })
})

describe('listSelectableTrips', () => {
  const januaryTrips = Array.from({ length: 31 }, (_, index) =>
    buildTrip({
      id: buildId(index),
      status: 'completed',
      actualStart: new Date(Date.UTC(2027, 0, index + 1)).toISOString()
    })
  )

  it('omits planned and cancelled trips', () => {
    expect(listSelectableTrips([buildTrip({ status: 'planned' }), buildTrip({ status: 'cancelled' })], null)).toEqual(
      []
    )
  })

  it('returns the latest 30 trips, latest first', () => {
    expect(listSelectableTrips(januaryTrips, null)).toEqual(januaryTrips.slice(1).reverse())
  })

  it('includes an older selected trip', () => {
    expect(listSelectableTrips(januaryTrips, januaryTrips[0]).at(-1)).toBe(januaryTrips[0])
  })
})
