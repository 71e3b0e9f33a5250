import { describe, expect, it } from 'vitest'

import { buildTrip } from '../../records/__tests__/builders'
import { findTripAdvisories, hasOfficialWarning } from '../tripAdvisories'

const CURRENT_TIME = Date.parse('2027-01-08T00:00:00Z')
const TRIP = buildTrip({ plannedStart: '2027-01-08T04:00:00.000Z', plannedEnd: '2027-01-08T12:00:00.000Z' })
const ZONE = {
  type: 'pfz',
  status: 'published',
  geometry: { type: 'Point', coordinates: [76, 10] },
  validFrom: '2027-01-07T00:00:00.000Z',
  validTo: '2027-01-10T00:00:00.000Z'
}

describe('findTripAdvisories', () => {
  it.each([
    ['is active', 1, {}],
    ['starts before the return', 1, { validFrom: '2027-01-08T11:00:00.000Z' }],
    ['starts after the return', 0, { validFrom: '2027-01-08T13:00:00.000Z' }],
    ['has expired', 0, { validTo: '2027-01-07T23:00:00.000Z' }]
  ])('lists an advisory that %s %d times', (_description, expectedCount, overrides) => {
    expect(findTripAdvisories(TRIP, [{ ...ZONE, ...overrides }], CURRENT_TIME).alongRoute).toHaveLength(expectedCount)
  })

  it('lists a warning without geometry', () => {
    const warning = { ...ZONE, type: 'warning', geometry: null }

    expect(findTripAdvisories(TRIP, [warning], CURRENT_TIME).regionWarnings).toEqual([warning])
  })
})

describe('hasOfficialWarning', () => {
  it.each([
    [true, 'at a waypoint', {}],
    [true, 'for the whole region', { geometry: null }],
    [false, 'away from the route', { geometry: { type: 'Point', coordinates: [75, 12] } }],
    [false, 'that ends before the departure', { validTo: '2027-01-08T03:00:00.000Z' }]
  ])('returns %s for a warning %s', (expected, _description, overrides) => {
    expect(hasOfficialWarning(TRIP, [{ ...ZONE, type: 'warning', ...overrides }], CURRENT_TIME)).toBe(expected)
  })
})
