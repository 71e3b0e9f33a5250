import { describe, expect, it } from 'vitest'

import { REGION_IDS } from '../../regions/regions'
import { isRegionNearBoundary } from '../boundaryCoverage'

describe('isRegionNearBoundary', () => {
  it('returns true for Tamil Nadu, West Bengal and Lakshadweep only', () => {
    expect(REGION_IDS.filter(isRegionNearBoundary)).toEqual([
      'south-tamil-nadu',
      'north-tamil-nadu',
      'west-bengal',
      'lakshadweep'
    ])
  })
})
