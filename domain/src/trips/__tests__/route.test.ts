import { describe, expect, it } from 'vitest'

import { roundToDecimals } from '../../numbers/rounding'
import { convertDistance } from '../../numbers/units'
import { calculateRouteDistanceKm, listRouteLegs } from '../route'

const origin = { lat: 10, lon: 76 }
const east = { lat: 10, lon: 76.1 }
const northEast = { lat: 11, lon: 76.1 }

describe('calculateRouteDistanceKm', () => {
  // The haversine distance is 10.9506 km. It rounds to 11.0 km; only truncation would give 10.9.
  it.each([
    [11, 'km'],
    [5.9, 'nm']
  ])('rounds to %d %s from (10, 76) to (10, 76.1)', (expected, units) => {
    expect(roundToDecimals(convertDistance(calculateRouteDistanceKm([origin, east]), units), 1)).toBe(expected)
  })

  it('sums the legs of a return trip', () => {
    expect(calculateRouteDistanceKm([origin, east, origin])).toBeCloseTo(21.901, 3)
  })

  it.each([[[]], [[origin]]])('returns 0 for the waypoints %j', waypoints => {
    expect(calculateRouteDistanceKm(waypoints)).toBe(0)
  })
})

describe('listRouteLegs', () => {
  it('returns the bearing and distance between consecutive waypoints', () => {
    expect(listRouteLegs([origin, east, northEast])).toEqual([
      { start: origin, end: east, bearingDeg: expect.closeTo(89.99, 2), distanceKm: expect.closeTo(10.95, 2) },
      { start: east, end: northEast, bearingDeg: 0, distanceKm: expect.closeTo(111.195, 3) }
    ])
  })
})
