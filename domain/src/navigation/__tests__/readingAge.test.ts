import { describe, expect, it } from 'vitest'

import { isReadingLost } from '../readingAge'

const reading = { measuredAt: Date.parse('2027-01-08T04:00:00Z') }

describe('isReadingLost', () => {
  it('returns false at an age of 60 s', () => {
    expect(isReadingLost(reading, Date.parse('2027-01-08T04:01:00Z'))).toBe(false)
  })

  it('returns true at an age of 61 s', () => {
    expect(isReadingLost(reading, Date.parse('2027-01-08T04:01:01Z'))).toBe(true)
  })

  it('returns true after the clock is set back by an hour', () => {
    expect(isReadingLost(reading, Date.parse('2027-01-08T03:00:00Z'))).toBe(true)
  })
})
