import { describe, expect, it } from 'vitest'

import { HOUR_MS } from '../../time/durations'
import { getZoneAvailability } from '../zoneAvailability'

const currentTime = Date.parse('2027-01-08T04:00:00Z')
const zone = {
  type: 'pfz',
  region: 'kerala',
  status: 'published',
  validFrom: '2027-01-07T10:00:00Z',
  validTo: '2027-01-08T18:00:00Z'
}

function getKeralaAvailability(advisories, receivedAt = currentTime) {
  return getZoneAvailability({ advisories, receivedAt }, 'kerala', currentTime)
}

describe('getZoneAvailability', () => {
  it("counts only the region's active zones", () => {
    const advisories = [zone, { ...zone, region: 'karnataka' }, { ...zone, validTo: '2027-01-07T18:00:00Z' }]

    expect(getKeralaAvailability(advisories)).toEqual({ zoneCount: 1, reason: null })
  })

  it.each(['cloud_cover', 'fishing_ban'])('returns the stated reason %s', reason => {
    expect(getKeralaAvailability([{ ...zone, type: 'no_pfz', reason }]).reason).toBe(reason)
  })

  it('returns not_published for an empty list that was just confirmed', () => {
    expect(getKeralaAvailability([]).reason).toBe('not_published')
  })

  it.each([
    ['never', null],
    ['13 hours ago', currentTime - 13 * HOUR_MS]
  ])('returns not_downloaded for an empty list confirmed %s', (_description, receivedAt) => {
    expect(getKeralaAvailability([], receivedAt).reason).toBe('not_downloaded')
  })
})
