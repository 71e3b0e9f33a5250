import { describe, expect, it } from 'vitest'

import { findNearbyRegionIds } from '../regions'

describe('findNearbyRegionIds', () => {
  it('returns both neighbours of Goa for Panaji', () => {
    expect(findNearbyRegionIds([{ lat: 15.505, lon: 73.833 }])).toEqual(['maharashtra', 'goa', 'karnataka'])
  })
})
