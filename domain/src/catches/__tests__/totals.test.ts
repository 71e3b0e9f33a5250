import { describe, expect, it } from 'vitest'

import { buildCatch } from '../../records/__tests__/builders'
import { calculateCatchTotals, findDominantSpecies, sumWeightKg } from '../totals'

function calculateTotalsOf(weightsBySpecies) {
  return calculateCatchTotals(
    Object.entries(weightsBySpecies).map(([species, weightKg]) => buildCatch({ species, weightKg }))
  )
}

describe('sumWeightKg', () => {
  it('returns 0 for no catches', () => {
    expect(sumWeightKg([])).toBe(0)
  })

  it('returns exactly 0.3 for 0.1 and 0.2', () => {
    expect(sumWeightKg([{ weightKg: 0.1 }, { weightKg: 0.2 }])).toBe(0.3)
  })
})

describe('calculateCatchTotals', () => {
  it('lists the heaviest species first, with its share', () => {
    expect(calculateTotalsOf({ Squid: 25, Prawn: 75 }).speciesTotals).toEqual([
      { species: 'Prawn', weightKg: 75, share: 0.75 },
      { species: 'Squid', weightKg: 25, share: 0.25 }
    ])
  })

  it('counts another spelling of a listed species as that species', () => {
    const { speciesTotals } = calculateTotalsOf({ 'SEER FISH': 1, seerfish: 2, 'Seer fish': 4 })

    expect(speciesTotals).toEqual([{ species: 'Seer fish', weightKg: 7, share: 1 }])
  })

  it('merges free text that differs in letter case', () => {
    expect(calculateTotalsOf({ Karimeen: 1, karimeen: 2 }).speciesTotals).toEqual([
      { species: 'Karimeen', weightKg: 3, share: 1 }
    ])
  })

  it('counts each trip once, and ignores catches without a trip', () => {
    const catches = ['a', 'a', 'b', null].map(tripId => buildCatch({ tripId }))

    expect(calculateCatchTotals(catches).tripCount).toBe(2)
  })

  it('returns a share of 0 when the total rounds to 0 kg', () => {
    expect(calculateTotalsOf({ Prawn: 0.0001 }).speciesTotals[0].share).toBe(0)
  })
})

describe('findDominantSpecies', () => {
  it('returns a species with 51% of the weight', () => {
    expect(findDominantSpecies(calculateTotalsOf({ Squid: 49, Prawn: 51 }))).toBe('Prawn')
  })

  it('returns undefined at 50%', () => {
    expect(findDominantSpecies(calculateTotalsOf({ Squid: 50, Prawn: 50 }))).toBeUndefined()
  })
})
