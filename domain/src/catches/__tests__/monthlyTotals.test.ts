import { describe, expect, it } from 'vitest'

import { buildCatch } from '../../records/__tests__/builders'
import { groupCatchesByDay } from '../catchDays'
import { getIstMonth, listMonthlyTotals } from '../monthlyTotals'

describe('getIstMonth', () => {
  it('starts a month at midnight IST', () => {
    expect(getIstMonth('2026-12-31T18:30:00Z')).toBe('2027-01')
  })
})

describe('listMonthlyTotals', () => {
  it('returns six months, including those without catches', () => {
    const days = groupCatchesByDay([
      buildCatch({ weightKg: 30, caughtAt: '2026-11-02T01:00:00.000Z' }),
      buildCatch({ weightKg: 10, caughtAt: '2026-11-20T01:00:00.000Z' }),
      buildCatch({ weightKg: 10, caughtAt: '2027-01-08T01:00:00.000Z' })
    ])

    expect(listMonthlyTotals(days, '2027-01', '2027-01')).toEqual([
      { month: '2026-08', weightKg: 0, relativeWeight: 0 },
      { month: '2026-09', weightKg: 0, relativeWeight: 0 },
      { month: '2026-10', weightKg: 0, relativeWeight: 0 },
      { month: '2026-11', weightKg: 40, relativeWeight: 1 },
      { month: '2026-12', weightKg: 0, relativeWeight: 0 },
      { month: '2027-01', weightKg: 10, relativeWeight: 0.25 }
    ])
  })

  it.each([
    ['2026-08', '2027-01'],
    ['2026-07', '2026-07'],
    ['2026-02', '2026-07']
  ])('ends the page that contains %s at %s', (selectedMonth, expected) => {
    expect(listMonthlyTotals([], selectedMonth, '2027-01').at(-1)).toEqual({
      month: expected,
      weightKg: 0,
      relativeWeight: 0
    })
  })
})
