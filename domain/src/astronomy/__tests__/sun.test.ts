import { describe, expect, it } from 'vitest'

import { formatIstTime } from '../../time/ist'
import { calculateSunTimes, isDaytime } from '../sun'

const KOCHI = { lat: 9.96, lon: 76.26 }

describe('calculateSunTimes', () => {
  it('returns 06:13 and 18:12 at Kochi on 7 October 2026', () => {
    const { sunriseTime, sunsetTime } = calculateSunTimes('2026-10-07', KOCHI)

    expect([sunriseTime, sunsetTime].map(formatIstTime)).toEqual(['06:13', '18:12'])
  })

  it('returns the sunrise of the IST date at Port Blair, where it precedes UTC midnight', () => {
    const { sunriseTime } = calculateSunTimes('2026-10-07', { lat: 11.67, lon: 92.75 })

    expect(new Date(sunriseTime).toISOString()).toMatch(/^2026-10-06T23:3/)
  })

  it('returns null during a polar night', () => {
    expect(calculateSunTimes('2027-01-08', { lat: 80, lon: 76 })).toBeNull()
  })
})

describe('isDaytime', () => {
  it.each([
    ['06:12', false],
    ['06:14', true],
    ['18:11', true],
    ['18:13', false]
  ])('at %s returns %s', (timeOfDay, expected) => {
    expect(isDaytime(`2026-10-07T${timeOfDay}:00+05:30`, KOCHI)).toBe(expected)
  })
})
