import { describe, expect, it } from 'vitest'

import { groupByValidity } from '../validityGroups'

const ORIGIN = { lat: 10, lon: 76 }
const CURRENT_TIME = Date.parse('2027-01-08T04:00:00Z')

function buildAdvisory(id, { lon = 75.9, validFrom = '2027-01-01T00:00:00Z', validTo = '2027-01-10T00:00:00Z' }) {
  return { id, status: 'published', validFrom, validTo, geometry: { type: 'Point', coordinates: [lon, 10] } }
}

function listIds(advisories, state) {
  return groupByValidity(advisories, ORIGIN, CURRENT_TIME)[state].map(({ advisory }) => advisory.id)
}

describe('groupByValidity', () => {
  it('sorts a group nearest first', () => {
    const advisories = [buildAdvisory('far', { lon: 75 }), buildAdvisory('near', { lon: 75.8 })]

    expect(listIds(advisories, 'active')).toEqual(['near', 'far'])
  })

  it('groups an advisory with a future validFrom as upcoming', () => {
    expect(listIds([buildAdvisory('next', { validFrom: '2027-01-08T04:00:01Z' })], 'upcoming')).toEqual(['next'])
  })

  it('retains an expired advisory for 48 hours', () => {
    const advisories = [
      buildAdvisory('48 h', { validTo: '2027-01-06T04:00:00Z' }),
      buildAdvisory('over 48 h', { validTo: '2027-01-06T03:59:59Z' })
    ]

    expect(listIds(advisories, 'expired')).toEqual(['48 h'])
  })
})
