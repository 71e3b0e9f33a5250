import { formatIstTime } from '@chakara/domain/time/ist'
import { describe, expect, it } from 'vitest'

import { predictTideTable } from '../prediction'

// S2 has a period of exactly 12 hours. With phase 0, its highs are at 00:00 and 12:00 UTC.
const station = { id: 'test', meanSeaLevelM: 0.6, constituents: [{ name: 'S2', amplitude: 0.45, phase: 0 }] }
const { events } = predictTideTable([station], { source: 'Test', firstDate: '2027-01-08', lastDate: '2027-01-08' })

describe('predictTideTable', () => {
  it('returns the extremes of the IST date', () => {
    expect(events.map(event => `${event.kind} ${formatIstTime(event.time)}`)).toEqual([
      'high 05:30',
      'low 11:30',
      'high 17:30',
      'low 23:30'
    ])
  })

  it('returns 0.15 m for -0.45 m from a mean sea level that is 0.60 m above the datum', () => {
    expect(events.find(event => event.kind === 'low').heightM).toBe(0.15)
  })
})
