import type { RegionId } from '@chakara/domain/regions/regions'
import { Icon } from '@components/Elements/Icon'
import { Select } from '@components/Form/Select'
import { SelectButton } from '@components/Form/SelectButton'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { MIN_TOUCH_SIZE } from '@constants/layout'
import { useRegionOptions } from '@hooks/useRegionOptions'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinFacts } from './factText'

type AdvisoriesHeaderProps = { regionId: RegionId; ageText: string | undefined; onChange: (regionId: RegionId) => void }

/** The region's name fits beside the title only in English. In other languages it leads the subtitle. */
export function AdvisoriesHeader({ regionId, ageText, onChange }: AdvisoriesHeaderProps): ReactNode {
  const { t, i18n } = useTranslation()
  const selectProps = { label: t('common.region'), options: useRegionOptions(), value: regionId, onChange }

  if (i18n.language === 'en') {
    return (
      <ScreenHeader title={t('advisories.title')} subtitle={ageText}>
        <View style={styles.namedPicker}>
          <SelectButton {...selectProps} />
        </View>
      </ScreenHeader>
    )
  }

  return (
    <ScreenHeader title={t('advisories.title')} subtitle={joinFacts([t(`regions.${regionId}`), ageText])}>
      <Select {...selectProps} style={styles.iconPicker}>
        <Icon icon={MapPin} size={24} />
        <Icon icon={ChevronDown} color="textMuted" size={20} />
      </Select>
    </ScreenHeader>
  )
}

const styles = StyleSheet.create({
  iconPicker: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center', minWidth: MIN_TOUCH_SIZE },
  namedPicker: { maxWidth: '45%' }
})
