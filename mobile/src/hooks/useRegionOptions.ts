import { REGION_IDS, type RegionId } from '@chakara/domain/regions/regions'
import { useTranslation } from 'react-i18next'

export function useRegionOptions(): { value: RegionId; label: string }[] {
  const { t } = useTranslation()

  return REGION_IDS.map(regionId => ({ value: regionId, label: t(`regions.${regionId}`) }))
}
