import { describe, expect, it } from 'vitest'

import { buildCatch } from '../../records/__tests__/builders'
import { groupCatchesByDay, listPeriodCatches } from '../catchDays'

describe('groupCatchesByDay', () => {
  it('starts a new day at midnight IST', () => {
    const beforeMidnight = buildCatch({ caughtAt: '2027-01-07T18:29:59.999Z' })
    const atMidnight = buildCatch({ caughtAt: '2027-01-07T18:30:00.000Z' })

    expect(groupCatchesByDay([beforeMidnight, atMidnight])).toEqual([
      { date: '2027-01-08', catches: [atMidnight] },
      { date: '2027-01-07', catches: [beforeMidnight] }
    ])
  })

  it('orders the catches of a day newest first', () => {
    const earlier = buildCatch({ caughtAt: '2027-01-08T01:00:00.000Z' })
    const later = buildCatch({ caughtAt: '2027-01-08T02:00:00.000Z' })

    expect(groupCatchesByDay([earlier, later])[0].catches).toEqual([later, earlier])
  })

  it('orders catches with equal times by id', () => {
    const [day] = groupCatchesByDay([buildCatch({ id: 'b' }), buildCatch({ id: 'c' }), buildCatch({ id: 'a' })])

    expect(day.catches.map(({ id }) => id)).toEqual(['a', 'b', 'c'])
  })
})

describe('listPeriodCatches', () => {
  const days = groupCatchesByDay([
    buildCatch({ id: 'december', caughtAt: '2026-12-31T18:29:00.000Z' }),
    buildCatch({ id: 'january', caughtAt: '2026-12-31T18:30:00.000Z' }),
    buildCatch({ id: 'february', caughtAt: '2027-02-10T01:00:00.000Z' })
  ])

  it('selects an IST month', () => {
    expect(listPeriodCatches(days, '2027-01').map(({ id }) => id)).toEqual(['january'])
  })

  it('selects an IST year', () => {
    expect(listPeriodCatches(days, '2027').map(({ id }) => id)).toEqual(['february', 'january'])
  })
})
