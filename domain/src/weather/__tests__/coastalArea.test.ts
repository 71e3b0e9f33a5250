import { describe, expect, it } from 'vitest'

import { LANDING_CENTRES } from '../../regions/landingCentres'
import { isCoastalPosition } from '../coastalArea'

describe('isCoastalPosition', () => {
  it('returns true for every landing centre', () => {
    const landingCentres = Object.values(LANDING_CENTRES).flat()

    expect(landingCentres.filter(centre => !isCoastalPosition(centre))).toEqual([])
  })

  it('returns true 800 km out in the Arabian Sea', () => {
    expect(isCoastalPosition({ lat: 14, lon: 66.5 })).toBe(true)
  })

  it.each([
    ['Bengaluru', 12.97, 77.59],
    ['Hyderabad', 17.39, 78.49],
    ['Delhi', 28.61, 77.21],
    ['Dubai', 25.2, 55.27]
  ])('returns false in %s', (_name, lat, lon) => {
    expect(isCoastalPosition({ lat, lon })).toBe(false)
  })
})
