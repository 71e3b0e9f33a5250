import { describe, expect, it } from 'vitest'

import { formatBearing, getCompassPoint } from '../compass'

describe('getCompassPoint', () => {
  it.each([351, 359.6, 360, 0])('returns N at %d°', directionDeg => {
    expect(getCompassPoint(directionDeg)).toBe('N')
  })

  it('returns WNW at 300°', () => {
    expect(getCompassPoint(300)).toBe('WNW')
  })
})

describe('formatBearing', () => {
  it.each([
    [359.6, '000°'],
    [7, '007°']
  ])('formats %d as %s', (bearingDeg, expectedText) => {
    expect(formatBearing(bearingDeg)).toBe(expectedText)
  })
})
