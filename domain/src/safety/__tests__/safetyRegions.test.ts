import { describe, expect, it } from 'vitest'

import { listSafetyRegionIds } from '../safetyRegions'

describe('listSafetyRegionIds for Kerala', () => {
  it.each([
    ['without a position', null, ['kerala']],
    ['off Munambam', { lat: 10.2, lon: 76 }, ['kerala']],
    ['off Malpe', { lat: 13.3, lon: 74.4 }, ['kerala', 'karnataka']]
  ])('%s', (_description, boatPosition, expectedIds) => {
    expect(listSafetyRegionIds('kerala', boatPosition)).toEqual(expectedIds)
  })
})
