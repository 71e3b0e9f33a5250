import { Chip } from '@components/Buttons/Chip'
import { Field } from '@components/Form/Field'
import { SelectField } from '@components/Form/SelectField'
import { SPACING } from '@constants/layout'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { useRegionOptions } from '@hooks/useRegionOptions'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useTypeOptions } from '../useTypeOptions'
import type { FieldGroupProps } from './formTypes'

/** The type and the region. */
export function CategoryFields({ control }: FieldGroupProps): ReactNode {
  const { t } = useTranslation()
  const typeOptions = useTypeOptions()
  const regionOptions = useRegionOptions()
  const type = useController({ control, name: 'type' }).field
  const region = useController({ control, name: 'region' }).field

  return (
    <>
      <Field label={t('editorConsole.form.type')}>
        <View style={styles.chips}>
          {typeOptions.map(({ value, label }) => (
            <View key={value} style={styles.cell}>
              <Chip
                label={label}
                icon={ADVISORY_ICONS[value]}
                isSelected={value === type.value}
                onPress={() => type.onChange(value)}
              />
            </View>
          ))}
        </View>
      </Field>
      <SelectField label={t('common.region')} options={regionOptions} value={region.value} onChange={region.onChange} />
    </>
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '50%', padding: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs }
})
