import type { DecimalErrorCode } from '@chakara/domain/numbers/decimalParsing'
import type { ReactNode } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField, type TextFieldProps } from './TextField'

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** Shown when the form's schema rejects the value. It states the whole rule of the field. */
  errorText: string
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>
): ReactNode {
  const { control, name, errorText, ...textFieldProps } = props
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const hasAmbiguousComma = fieldState.error?.message === ('ambiguous_comma' satisfies DecimalErrorCode)
  const message = hasAmbiguousComma ? t('form.ambiguousComma') : errorText

  return (
    <TextField
      {...textFieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error && message}
    />
  )
}
