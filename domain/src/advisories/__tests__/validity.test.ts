import { describe, expect, it } from 'vitest'

import { HOUR_MS } from '../../time/durations'
import { isAdvisoryActive, isAdvisoryListed } from '../validity'

const advisory = { status: 'published', validFrom: '2027-01-07T10:00:00Z', validTo: '2027-01-08T18:00:00Z' }
const validFrom = Date.parse(advisory.validFrom)
const validTo = Date.parse(advisory.validTo)

describe('isAdvisoryActive', () => {
  it.each([
    ['1 ms before validFrom', validFrom - 1, false],
    ['at validFrom', validFrom, true],
    ['at validTo', validTo, true],
    ['1 ms after validTo', validTo + 1, false]
  ])('%s', (_description, currentTime, expectedResult) => {
    expect(isAdvisoryActive(advisory, currentTime)).toBe(expectedResult)
  })

  it.each(['draft', 'withdrawn'])('returns false for status %s', status => {
    expect(isAdvisoryActive({ ...advisory, status }, validFrom)).toBe(false)
  })
})

describe('isAdvisoryListed', () => {
  it.each([
    [48, true],
    [49, false]
  ])('%i hours after validTo returns %s', (hourCount, expectedResult) => {
    expect(isAdvisoryListed(advisory, validTo + hourCount * HOUR_MS)).toBe(expectedResult)
  })
})
