import { REGION_IDS, type RegionId } from '@chakara/domain/regions/regions'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { CheckboxRow } from '@components/Form/CheckboxRow'
import { useProfile } from '@hooks/useProfile'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type RegionChecklistProps = { regionIds: RegionId[]; onChange: (regionIds: RegionId[]) => void }

/** All regions, with the home region first. */
export function RegionChecklist({ regionIds, onChange }: RegionChecklistProps): ReactNode {
  const { t } = useTranslation()
  const { homeRegion } = useProfile()

  return [...new Set([homeRegion, ...REGION_IDS])].map(regionId => (
    <CheckboxRow
      key={regionId}
      isChecked={regionIds.includes(regionId)}
      onChange={isChecked => onChange(isChecked ? [...regionIds, regionId] : regionIds.filter(id => id !== regionId))}
      trailing={regionId === homeRegion && <Badge tone="primary" label={t('profile.homeCoast')} />}
    >
      <AppText>{t(`regions.${regionId}`)}</AppText>
    </CheckboxRow>
  ))
}
