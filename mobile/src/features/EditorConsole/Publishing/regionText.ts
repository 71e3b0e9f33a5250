import type { AdvisoryInput } from '@chakara/domain/advisories/advisory'
import type { TFunction } from 'i18next'

const MAX_NAMED_REGION_COUNT = 3

/** Returns "Karnataka, Kerala" or "14 regions". */
export function formatRegions(t: TFunction, advisories: readonly AdvisoryInput[]): string {
  const regionIds = [...new Set(advisories.map(advisory => advisory.region))]

  return regionIds.length > MAX_NAMED_REGION_COUNT
    ? t('editorConsole.publication.regionCount', { count: regionIds.length })
    : regionIds.map(regionId => t(`regions.${regionId}`)).join(', ')
}
