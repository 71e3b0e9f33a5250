import { describe, expect, it } from 'vitest'

import { SPECIES_NAMES } from '../species'
import { searchSpecies } from '../speciesSearch'

const getLocalName = speciesId => ({ indian_mackerel: 'അയല', oil_sardine: 'മത്തി' })[speciesId] ?? ''

describe('searchSpecies', () => {
  it('lists every species for a blank query', () => {
    expect(searchSpecies(' ', getLocalName)).toEqual({ listedNames: Object.values(SPECIES_NAMES), freeText: null })
  })

  it.each(['seer fish', 'SEERFISH', ' Seer  Fish ', 'seer-fish'])('treats "%s" as the listed species', query => {
    expect(searchSpecies(query, getLocalName)).toEqual({ listedNames: ['Seer fish'], freeText: null })
  })

  it('returns the English name for a local name', () => {
    expect(searchSpecies('അയല', getLocalName)).toEqual({ listedNames: ['Indian mackerel'], freeText: null })
  })

  it('ignores a zero-width non-joiner', () => {
    expect(searchSpecies('മത്\u200cതി', getLocalName).listedNames).toEqual(['Oil sardine'])
  })

  it('lists names that start with the query first', () => {
    expect(searchSpecies('trev', getLocalName).listedNames).toEqual(['Trevally', 'False trevally'])
  })

  it('offers an unlisted name as free text', () => {
    expect(searchSpecies(' Karimeen ', getLocalName)).toEqual({ listedNames: [], freeText: 'Karimeen' })
  })
})
