import { DateTimeField } from '@components/Form/DateTimeField'
import { Field } from '@components/Form/Field'
import { FieldPair } from '@components/Form/FieldPair'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FieldGroupProps } from './formTypes'

export function ValidityFields({ control }: FieldGroupProps): ReactNode {
  const { t } = useTranslation()
  // The schema reports a reversed validity on validTo, and a change of validFrom can resolve it.
  const validFrom = useController({ control, name: 'validFrom', rules: { deps: 'validTo' } }).field
  const { field: validTo, fieldState } = useController({ control, name: 'validTo' })

  return (
    <Field error={fieldState.error && t('editorConsole.form.validityError')}>
      <FieldPair>
        <DateTimeField
          label={t('editorConsole.form.validFrom')}
          value={validFrom.value}
          onChange={validFrom.onChange}
        />
        <DateTimeField
          label={t('editorConsole.form.validTo')}
          value={validTo.value}
          onChange={validTo.onChange}
          isInvalid={fieldState.invalid}
        />
      </FieldPair>
    </Field>
  )
}
