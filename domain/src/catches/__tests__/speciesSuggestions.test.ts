import { describe, expect, it } from 'vitest'

import { buildCatch } from '../../records/__tests__/builders'
import { suggestSpecies } from '../speciesSuggestions'

/** Each catch is one day later than the previous one. */
function buildDailyCatches(speciesNames) {
  return speciesNames.map((species, index) => buildCatch({ species, caughtAt: `2027-01-0${index + 1}T01:00:00.000Z` }))
}

describe('suggestSpecies', () => {
  it('returns common species without catches', () => {
    expect(suggestSpecies([])).toEqual(['Indian mackerel', 'Oil sardine', 'Seer fish', 'Prawn', 'Squid'])
  })

  it('lists the most recent species first', () => {
    const catches = buildDailyCatches(['Crab', 'Karimeen', 'Crab'])

    expect(suggestSpecies(catches)).toEqual(['Crab', 'Karimeen', 'Indian mackerel', 'Oil sardine', 'Seer fish'])
  })

  it('lists the spellings of one species once', () => {
    const catches = buildDailyCatches(['karimeen', 'Karimeen', 'OIL SARDINE'])

    expect(suggestSpecies(catches)).toEqual(['Oil sardine', 'Karimeen', 'Indian mackerel', 'Seer fish', 'Prawn'])
  })
})
