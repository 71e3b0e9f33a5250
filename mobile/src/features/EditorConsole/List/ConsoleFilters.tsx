import type { AdvisoryFilter } from '@chakara/domain/editing/listing'
import { SelectButton } from '@components/Form/SelectButton'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useRegionOptions } from '@hooks/useRegionOptions'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTypeOptions } from '../useTypeOptions'

type ConsoleFiltersProps = {
  filter: AdvisoryFilter
  onChange: (filter: AdvisoryFilter) => void
  /** Shown above the two selects. */
  children: ReactNode
}

export function ConsoleFilters({ filter, onChange, children }: ConsoleFiltersProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const regionOptions = useRegionOptions()
  const typeOptions = useTypeOptions()

  return (
    <View style={styles.filters}>
      {children}
      <View style={styles.selects}>
        <SelectButton
          label={t('common.region')}
          options={[{ value: 'all', label: t('editorConsole.list.allRegions') }, ...regionOptions]}
          value={filter.region}
          onChange={region => onChange({ ...filter, region })}
        />
        <SelectButton
          label={t('editorConsole.form.type')}
          options={[{ value: 'all', label: t('editorConsole.list.allTypes') }, ...typeOptions]}
          value={filter.type}
          onChange={type => onChange({ ...filter, type })}
        />
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  filters: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm
  },
  selects: { flexDirection: 'row', gap: SPACING.sm }
}))
