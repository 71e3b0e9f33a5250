import { DateTimeField } from '@components/Form/DateTimeField'
import { Field } from '@components/Form/Field'
import { FieldPair } from '@components/Form/FieldPair'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { TripControl } from './useTripForm'

type PeriodFieldsProps = {
  control: TripControl
  startName: 'plannedStart' | 'actualStart'
  endName: 'plannedEnd' | 'actualEnd'
}

export function PeriodFields({ control, startName, endName }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation()
  const { field: start } = useController({ control, name: startName, rules: { deps: endName } })
  const { field: end, fieldState } = useController({ control, name: endName })
  if (start.value === null || end.value === null) return null

  return (
    <Field error={fieldState.error && t('trips.errors.period')}>
      <FieldPair>
        <DateTimeField label={t(`trips.fields.${startName}`)} value={start.value} onChange={start.onChange} />
        <DateTimeField
          label={t(`trips.fields.${endName}`)}
          value={end.value}
          onChange={end.onChange}
          isInvalid={fieldState.invalid}
        />
      </FieldPair>
    </Field>
  )
}
