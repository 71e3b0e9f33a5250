import { describe, expect, it } from 'vitest'

import { rankStoredCells, roundToForecastCell } from '../forecastSelection'

describe('roundToForecastCell', () => {
  it('rounds to the nearest 0.05°', () => {
    expect(roundToForecastCell({ lat: 10.182, lon: 76.172 })).toEqual({ lat: 10.2, lon: 76.15 })
  })

  it('returns no negative zero', () => {
    expect(roundToForecastCell({ lat: -0.01, lon: 73 })).toEqual({ lat: 0, lon: 73 })
  })
})

describe('rankStoredCells', () => {
  function rankLatitudes(...cells) {
    const storedCells = cells.map(cell => ({ lon: 76, fetchedAt: '2027-01-08T04:00:00Z', ...cell }))

    return rankStoredCells(storedCells, { lat: 10, lon: 76 }).map(cell => cell.lat)
  }

  it('returns the nearest cell first', () => {
    expect(rankLatitudes({ lat: 10.5 }, { lat: 9.9 })).toEqual([9.9, 10.5])
  })

  it('includes a cell at 94.5 km and omits one at 100.1 km', () => {
    expect(rankLatitudes({ lat: 10.85 }, { lat: 10.9 })).toEqual([10.85])
  })

  it('keeps a nearer cell first when it is one day older', () => {
    expect(rankLatitudes({ lat: 10, fetchedAt: '2027-01-07T04:00:00Z' }, { lat: 10.5 })).toEqual([10, 10.5])
  })

  it('puts a nearer cell last when it is more than one day older', () => {
    expect(rankLatitudes({ lat: 10, fetchedAt: '2027-01-07T03:59:00Z' }, { lat: 10.5 })).toEqual([10.5, 10])
  })
})
