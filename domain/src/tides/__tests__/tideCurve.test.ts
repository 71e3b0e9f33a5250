import { describe, expect, it } from 'vitest'

import { buildTideCurve, calculateTideState } from '../tideCurve'
import { buildEvent, parseTime } from './builders'

const low = buildEvent('low', '08T21:30', 0.3)
const high = buildEvent('high', '09T03:30', 0.9)
const nextLow = buildEvent('low', '09T09:30', 0.1)

describe('calculateTideState', () => {
  it('returns rising and 0.6 m at 00:30, between a low at 21:30 and a high at 03:30', () => {
    expect(calculateTideState([low, high], parseTime('09T00:30'))).toEqual({
      trend: 'rising',
      heightM: expect.closeTo(0.6),
      nextEvent: high
    })
  })

  it('returns a quarter of the rise after a third of the interval', () => {
    expect(calculateTideState([low, high], parseTime('08T23:30')).heightM).toBeCloseTo(0.45)
  })

  it('returns falling at the time of a high', () => {
    expect(calculateTideState([low, high, nextLow], parseTime('09T03:30')).trend).toBe('falling')
  })

  it('returns a state in a diurnal rise of 16.5 hours', () => {
    expect(calculateTideState([low, buildEvent('high', '09T14:00', 0.9)], parseTime('09T00:30')).trend).toBe('rising')
  })

  it('returns a state between a low and a high of equal height', () => {
    expect(calculateTideState([low, buildEvent('high', '08T23:00', 0.3)], parseTime('08T22:00')).heightM).toBe(0.3)
  })

  it.each([
    ['another low', buildEvent('low', '09T09:30', 0.1)],
    ['a high after two missing events', buildEvent('high', '09T16:06', 0.9)],
    ['a high on another datum', buildEvent('high', '09T03:30', 0.9, 'lowest_astronomical_tide')],
    ['a high below it', buildEvent('high', '09T03:30', 0.2)]
  ])('returns null between a low and %s', (_description, nextEvent) => {
    expect(calculateTideState([low, nextEvent], parseTime('09T00:30'))).toBeNull()
  })

  it.each(['08T21:29', '09T03:31'])('returns null at %s, outside the table', istTime => {
    expect(calculateTideState([low, high], parseTime(istTime))).toBeNull()
  })
})

describe('buildTideCurve', () => {
  const buildCurve = events => buildTideCurve(events, parseTime('09T00:00'), parseTime('10T00:00'))

  it('starts at 00:00', () => {
    expect(buildCurve([low, high])[0][0]).toEqual({ time: parseTime('09T00:00'), heightM: expect.closeTo(0.522) })
  })

  it('passes through each event', () => {
    expect(buildCurve([low, high, nextLow])[0]).toContainEqual({
      time: parseTime('09T03:30'),
      heightM: expect.closeTo(0.9)
    })
  })

  it('has one segment on each side of a gap', () => {
    const curve = buildCurve([
      low,
      high,
      nextLow,
      buildEvent('low', '09T22:00', 0.3),
      buildEvent('high', '10T04:00', 1)
    ])

    expect(curve.map(segment => [segment[0].time, segment.at(-1).time])).toEqual([
      [parseTime('09T00:00'), parseTime('09T09:30')],
      [parseTime('09T22:00'), parseTime('10T00:00')]
    ])
  })
})
