import { describe, expect, it } from 'vitest'

import { findNearestLandingCentre } from '../landingCentres'
import { findNearbyRegionIds } from '../regions'

describe('findNearbyRegionIds', () => {
  it('returns both neighbours of Goa for Panaji', () => {
    expect(findNearbyRegionIds([{ lat: 15.505, lon: 73.833 }])).toEqual(['maharashtra', 'goa', 'karnataka'])
  })
})

describe('findNearestLandingCentre', () => {
  it('returns the centre with its region', () => {
    expect(findNearestLandingCentre({ lat: 10.2, lon: 76 })).toMatchObject({ name: 'Munambam', region: 'kerala' })
  })
})
