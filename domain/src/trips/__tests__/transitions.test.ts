import { describe, expect, it } from 'vitest'

import { buildTrip } from '../../records/__tests__/builders'
import { TRIP_STATUSES } from '../../records/trip'
import { cancelTrip, canEditWaypoints, endTrip, startTrip } from '../transitions'

const currentTime = Date.parse('2027-01-08T05:00:00Z')

describe('startTrip', () => {
  it('makes a planned trip active from the current time', () => {
    expect(startTrip(buildTrip(), currentTime)).toMatchObject({
      status: 'active',
      actualStart: '2027-01-08T05:00:00.000Z'
    })
  })

  it.each(['active', 'completed', 'cancelled'])('throws for status %s', status => {
    expect(() => startTrip(buildTrip({ status }), currentTime)).toThrow(`must be "planned", received "${status}"`)
  })
})

describe('endTrip', () => {
  it('completes an active trip at the current time', () => {
    const trip = buildTrip({ status: 'active', actualStart: '2027-01-08T01:00:00.000Z' })

    expect(endTrip(trip, currentTime)).toMatchObject({ status: 'completed', actualEnd: '2027-01-08T05:00:00.000Z' })
  })

  it('ends at actualStart when the clock was set back', () => {
    const trip = buildTrip({ status: 'active', actualStart: '2027-01-08T09:00:00.000Z' })

    expect(endTrip(trip, currentTime).actualEnd).toBe('2027-01-08T09:00:00.000Z')
  })

  it.each(['planned', 'completed', 'cancelled'])('throws for status %s', status => {
    expect(() => endTrip(buildTrip({ status }), currentTime)).toThrow(`must be "active", received "${status}"`)
  })
})

describe('cancelTrip', () => {
  it('cancels a planned trip', () => {
    expect(cancelTrip(buildTrip()).status).toBe('cancelled')
  })

  it.each(['active', 'completed', 'cancelled'])('throws for status %s', status => {
    expect(() => cancelTrip(buildTrip({ status }))).toThrow(`must be "planned", received "${status}"`)
  })
})

describe('canEditWaypoints', () => {
  it('returns true for a planned trip only', () => {
    expect(TRIP_STATUSES.filter(status => canEditWaypoints({ status }))).toEqual(['planned'])
  })
})
