import { describe, expect, it } from 'vitest'

import { buildTideDay, listNextTides, listTideDates } from '../tideDays'
import { buildEvent, parseTime } from './builders'

const events = [
  buildEvent('low', '08T18:00', 0.3),
  buildEvent('high', '09T00:00', 0.9),
  buildEvent('low', '09T12:00', 0.2),
  buildEvent('high', '10T00:00', 0.8),
  buildEvent('high', '10T12:00', 0.7)
]

describe('buildTideDay', () => {
  it('lists the events from 00:00 to 23:59 IST', () => {
    expect(buildTideDay(events, '2027-01-09').events).toEqual([events[1], events[2]])
  })

  it('reports no gap when the curve reaches both midnights', () => {
    expect(buildTideDay(events, '2027-01-09').hasGap).toBe(false)
  })

  it.each(['2027-01-08', '2027-01-10', '2027-01-11'])('reports a gap on %s', date => {
    expect(buildTideDay(events, date).hasGap).toBe(true)
  })
})

describe('listTideDates', () => {
  it('lists today to the date of the last event', () => {
    expect(listTideDates(events, '2027-01-09')).toEqual(['2027-01-09', '2027-01-10'])
  })

  it('ends 45 days after today in a longer table', () => {
    expect(listTideDates(events, '2026-11-01').at(-1)).toBe('2026-12-16')
  })

  it('is empty after the table has ended', () => {
    expect(listTideDates(events, '2027-01-20')).toEqual([])
  })
})

describe('listNextTides', () => {
  it('returns the next high and low', () => {
    expect(listNextTides(events, parseTime('08T22:00'))).toEqual([events[1], events[2]])
  })

  it('omits the event after a gap', () => {
    expect(listNextTides(events, parseTime('09T22:00'))).toEqual([events[3]])
  })

  it('is empty after the last event', () => {
    expect(listNextTides(events, parseTime('10T12:00'))).toEqual([])
  })
})
