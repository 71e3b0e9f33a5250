import type { Catch } from '../records/catch'
import { compareNewestFirst } from './catchDays'
import { getCanonicalSpeciesName, normalizeSpeciesName, SPECIES_NAMES } from './species'

const COMMON_SPECIES = [
  SPECIES_NAMES.indian_mackerel,
  SPECIES_NAMES.oil_sardine,
  SPECIES_NAMES.seer_fish,
  SPECIES_NAMES.prawn,
  SPECIES_NAMES.squid
]

/** Returns five species: the most recently caught first, then common ones. */
export function suggestSpecies(catches: readonly Catch[]): string[] {
  const latestCatches = new Map<string, Catch>()
  for (const catchRecord of catches) {
    const latestCatch = latestCatches.get(catchRecord.species)
    if (!latestCatch || catchRecord.caughtAt > latestCatch.caughtAt) latestCatches.set(catchRecord.species, catchRecord)
  }

  const recentSpecies = [...latestCatches.values()].sort(compareNewestFirst).map(({ species }) => species)
  const suggestions = new Map<string, string>()
  for (const species of [...recentSpecies, ...COMMON_SPECIES]) {
    const normalizedName = normalizeSpeciesName(species)
    if (!suggestions.has(normalizedName)) suggestions.set(normalizedName, getCanonicalSpeciesName(species))
  }

  return [...suggestions.values()].slice(0, COMMON_SPECIES.length)
}
