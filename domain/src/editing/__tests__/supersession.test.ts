import { describe, expect, it } from 'vitest'

import { findSupersededGroups, hasMixedIssueDates } from '../supersession'

const CURRENT_TIME = Date.parse('2027-01-08T16:05+05:30')

const newZone = {
  type: 'pfz',
  region: 'kerala',
  status: 'draft',
  reason: null,
  validFrom: '2027-01-08T16:00+05:30',
  validTo: '2027-01-09T23:59+05:30'
}
const earlierZone = {
  ...newZone,
  status: 'published',
  validFrom: '2027-01-07T16:00+05:30',
  validTo: '2027-01-08T23:59+05:30'
}

describe('findSupersededGroups', () => {
  it('returns a zone of the previous day', () => {
    expect(findSupersededGroups([newZone], [earlierZone], CURRENT_TIME)).toEqual([
      { kind: 'earlier_zones', advisories: [earlierZone] }
    ])
  })

  it.each(['cloud_cover', 'fishing_ban'])('returns an active %s notice', reason => {
    const notice = { ...earlierZone, type: 'no_pfz', reason, validFrom: '2027-01-08T09:00+05:30' }

    expect(findSupersededGroups([newZone], [notice], CURRENT_TIME)).toEqual([{ kind: reason, advisories: [notice] }])
  })

  it.each([
    ['a zone from a minute earlier', { validFrom: '2027-01-08T15:59+05:30' }],
    ['a zone of the same IST day and the previous UTC day', { validFrom: '2027-01-08T00:10+05:30' }],
    ['a zone of another region', { region: 'goa' }],
    ['an expired zone', { validTo: '2027-01-07T23:59+05:30' }],
    ['a warning', { type: 'warning' }],
    ['a ban that has not started', { type: 'no_pfz', reason: 'fishing_ban', validFrom: '2027-01-08T18:00+05:30' }]
  ])('omits %s', (_name, overrides) => {
    expect(findSupersededGroups([newZone], [{ ...earlierZone, ...overrides }], CURRENT_TIME)).toEqual([])
  })

  it.each([
    ['a bloom', { type: 'bloom' }],
    ['an expired zone', { validTo: '2027-01-08T16:04+05:30' }],
    ['a zone that starts the next day', { validFrom: '2027-01-09T00:00+05:30' }]
  ])('returns nothing for the publication of %s', (_name, overrides) => {
    expect(findSupersededGroups([{ ...newZone, ...overrides }], [earlierZone], CURRENT_TIME)).toEqual([])
  })

  it('tolerates a clock that is 10 minutes behind the load', () => {
    expect(findSupersededGroups([newZone], [earlierZone], Date.parse('2027-01-08T15:50+05:30'))).toHaveLength(1)
  })
})

describe('hasMixedIssueDates', () => {
  it('returns true when an earlier zone stays published', () => {
    expect(hasMixedIssueDates([newZone], [earlierZone], CURRENT_TIME)).toBe(true)
  })

  it('returns true when the incoming zones are of two days', () => {
    expect(hasMixedIssueDates([newZone, earlierZone], [], CURRENT_TIME)).toBe(true)
  })

  it('returns false when the two days are in different regions', () => {
    expect(hasMixedIssueDates([newZone], [{ ...earlierZone, region: 'goa' }], CURRENT_TIME)).toBe(false)
  })
})
