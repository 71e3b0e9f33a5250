import { describe, expect, it } from 'vitest'

import { HOUR_MS, MINUTE_MS } from '../../time/durations'
import { calculateBoundaryStatus, isReadingDue } from '../boundaryStatus'

const START_TIME = Date.parse('2027-01-08T04:00:00Z')

/** At 20.6° N the Bangladesh line is at 89.2569° E, and one degree of longitude is 104 km. */
function buildReading(distanceKm, elapsedMs = 0) {
  return { lat: 20.6, lon: 89.2569 - distanceKm / 104, measuredAt: START_TIME + elapsedMs }
}

function isReadingDueAfter(distanceKm, elapsedMs) {
  return isReadingDue(calculateBoundaryStatus(null, buildReading(distanceKm)), START_TIME + elapsedMs)
}

describe('calculateBoundaryStatus', () => {
  const alarmStatus = calculateBoundaryStatus(null, buildReading(1))

  it('does not escalate an unchanged level after 10 minutes', () => {
    expect(calculateBoundaryStatus(alarmStatus, buildReading(1, 10 * MINUTE_MS)).isEscalation).toBe(false)
  })

  it('escalates an unchanged level after 11 minutes without a reading', () => {
    expect(calculateBoundaryStatus(alarmStatus, buildReading(1, 11 * MINUTE_MS)).isEscalation).toBe(true)
  })

  it('still points west while the level stays "beyond" 100 m back from the line', () => {
    const status = calculateBoundaryStatus(calculateBoundaryStatus(null, buildReading(-1)), buildReading(0.1))

    expect(status).toMatchObject({ level: 'beyond', retreatBearingDeg: expect.closeTo(267.5, 0) })
  })
})

describe('isReadingDue', () => {
  it('returns true before the first reading', () => {
    expect(isReadingDue(null, START_TIME)).toBe(true)
  })

  it.each([
    [29, 0, true],
    [-50, 0, true],
    [31, 1, false],
    [31, 2, true],
    [150, 15, false],
    [150, 16, true]
  ])('at %d km after %d minutes returns %s', (distanceKm, elapsedMinutes, expected) => {
    expect(isReadingDueAfter(distanceKm, elapsedMinutes * MINUTE_MS)).toBe(expected)
  })

  it.each([31, 35, 45, 60, 100])('returns true before a boat at 40 knots gets from %d km to 28 km', distanceKm => {
    expect(isReadingDueAfter(distanceKm, ((distanceKm - 28) / 74) * HOUR_MS)).toBe(true)
  })
})
