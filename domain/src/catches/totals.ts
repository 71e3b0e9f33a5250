import { roundToDecimals } from '../numbers/rounding'
import type { Catch } from '../records/catch'
import { groupByKey } from './grouping'
import { getCanonicalSpeciesName, normalizeSpeciesName } from './species'

/** `share` is the fraction of the total weight, from 0 to 1. */
export type SpeciesTotal = { species: string; weightKg: number; share: number }

export type CatchTotals = {
  weightKg: number
  /** The number of trips with a catch. */
  tripCount: number
  /** The heaviest first. */
  speciesTotals: SpeciesTotal[]
}

/** Rounds to grams, which removes the floating-point error of the sum. */
export function sumWeightKg(catches: readonly { weightKg: number }[]): number {
  const totalKg = catches.reduce((sumKg, { weightKg }) => sumKg + weightKg, 0)

  return roundToDecimals(totalKg, 3)
}

/** Sums each spelling first, so that a name is normalised once and not for every catch. */
function sumWeightBySpecies(catches: readonly Catch[]): Omit<SpeciesTotal, 'share'>[] {
  const spellingTotals = [...groupByKey(catches, ({ species }) => species)].map(([species, group]) => ({
    species,
    weightKg: sumWeightKg(group)
  }))

  return [...groupByKey(spellingTotals, ({ species }) => normalizeSpeciesName(species)).values()].map(spellings => ({
    species: getCanonicalSpeciesName(spellings[0]!.species),
    weightKg: sumWeightKg(spellings)
  }))
}

/** Names that differ only in letter case or spacing count as one species. */
export function calculateCatchTotals(catches: readonly Catch[]): CatchTotals {
  const weightKg = sumWeightKg(catches)

  return {
    weightKg,
    tripCount: new Set(catches.map(({ tripId }) => tripId).filter(Boolean)).size,
    speciesTotals: sumWeightBySpecies(catches)
      .map(total => ({ ...total, share: weightKg === 0 ? 0 : total.weightKg / weightKg }))
      .sort((first, second) => second.weightKg - first.weightKg)
  }
}

/** Returns the species with more than half of the weight, if there is one. */
export function findDominantSpecies({ speciesTotals }: CatchTotals): string | undefined {
  return speciesTotals.find(({ share }) => share > 0.5)?.species
}
