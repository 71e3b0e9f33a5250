import { SPECIES_NAMES } from '@chakara/domain/catches/species'

/** Other languages give the local name for each id, or an empty string where it is uncertain. */
export const species = SPECIES_NAMES
