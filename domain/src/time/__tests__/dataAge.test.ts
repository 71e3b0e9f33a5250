import { describe, expect, it } from 'vitest'

import { isClockWrong, isDataOld, isDataTooOld } from '../dataAge'
import { HOUR_MS } from '../durations'

const currentTime = Date.parse('2027-01-08T04:00:00Z')

describe('isDataOld', () => {
  it.each([
    [1.9, false],
    [2.1, true],
    [-0.5, false],
    [-72, true]
  ])('for an age of %d hours returns %s', (ageHours, expected) => {
    expect(isDataOld(currentTime - ageHours * HOUR_MS, currentTime)).toBe(expected)
  })
})

describe('isDataTooOld', () => {
  it.each([
    [24, false],
    [24.1, true],
    [-72, true]
  ])('for an age of %d hours returns %s', (ageHours, expected) => {
    expect(isDataTooOld(currentTime - ageHours * HOUR_MS, currentTime)).toBe(expected)
  })
})

describe('isClockWrong', () => {
  it.each([
    [0.5, false],
    [5.5, true],
    [-5.5, true]
  ])('for an error of %d hours returns %s', (errorHours, expected) => {
    expect(isClockWrong(currentTime + errorHours * HOUR_MS, currentTime)).toBe(expected)
  })
})
