import { findSpeciesId, SPECIES_NAMES } from '@chakara/domain/catches/species'
import { useTranslation } from 'react-i18next'

/** Returns a function that shows a listed species by its local and English names, and free text unchanged. */
export function useSpeciesFormat(): (species: string) => string {
  const { t } = useTranslation()

  return species => {
    const speciesId = findSpeciesId(species)
    if (!speciesId) return species

    const englishName = SPECIES_NAMES[speciesId]
    const localName = t(`species.${speciesId}`)

    return localName === '' || localName === englishName ? englishName : `${localName} (${englishName})`
  }
}
