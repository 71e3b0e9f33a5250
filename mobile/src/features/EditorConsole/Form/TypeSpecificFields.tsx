import { BLOOM_SEVERITIES, NO_PFZ_REASONS } from '@chakara/domain/advisories/advisory'
import { Field } from '@components/Form/Field'
import { FormTextField } from '@components/Form/FormTextField'
import { SegmentedControl } from '@components/Form/SegmentedControl'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { CurrentFields } from './CurrentFields'
import type { FieldGroupProps } from './formTypes'

export function TypeSpecificFields({ control }: FieldGroupProps): ReactNode {
  const { t } = useTranslation()
  const type = useWatch({ control, name: 'type' })
  const severity = useController({ control, name: 'bloomSeverity' }).field
  const reason = useController({ control, name: 'reason' }).field

  switch (type) {
    case 'pfz':
      return (
        <FormTextField
          control={control}
          name="depthM"
          label={t('editorConsole.form.depth')}
          errorText={t('editorConsole.form.depthError')}
          unit={t('measurements.metres')}
          inputMode="decimal"
          isOptional
        />
      )
    case 'bloom':
      return (
        <Field label={t('editorConsole.form.severity')}>
          <SegmentedControl
            label={t('editorConsole.form.severity')}
            options={BLOOM_SEVERITIES.map(value => ({ value, label: t(`common.bloomSeverity.${value}`) }))}
            value={severity.value}
            onChange={severity.onChange}
          />
        </Field>
      )
    case 'current':
      return <CurrentFields control={control} />
    case 'no_pfz':
      return (
        <Field label={t('editorConsole.form.reason')}>
          <SegmentedControl
            label={t('editorConsole.form.reason')}
            options={NO_PFZ_REASONS.map(value => ({ value, label: t(`advisories.summary.reason.${value}`) }))}
            value={reason.value}
            onChange={reason.onChange}
          />
        </Field>
      )
    case 'tide_note':
    case 'warning':
      return null
  }
}
