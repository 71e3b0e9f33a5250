import { normalizeSpeciesName, SPECIES_IDS, SPECIES_NAMES, type SpeciesId } from './species'

export type SpeciesSearchResult = {
  /** English names. Species with a name that starts with the query come first. */
  listedNames: string[]
  /** The query, or `null` when it is blank or equals the name of a listed species. */
  freeText: string | null
}

/** Matches the English and the local name of each listed species. */
export function searchSpecies(query: string, getLocalName: (speciesId: SpeciesId) => string): SpeciesSearchResult {
  const searchTerm = normalizeSpeciesName(query)
  const matches = SPECIES_IDS.map(id => ({
    englishName: SPECIES_NAMES[id],
    searchNames: [SPECIES_NAMES[id], getLocalName(id)].map(normalizeSpeciesName)
  })).filter(({ searchNames }) => searchNames.some(name => name.includes(searchTerm)))
  const prefixMatches = matches.filter(({ searchNames }) => searchNames.some(name => name.startsWith(searchTerm)))
  const hasExactMatch = matches.some(({ searchNames }) => searchNames.includes(searchTerm))

  return {
    listedNames: [...new Set([...prefixMatches, ...matches])].map(match => match.englishName),
    freeText: searchTerm === '' || hasExactMatch ? null : query.trim()
  }
}
