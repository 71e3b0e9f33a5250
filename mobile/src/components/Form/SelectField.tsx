import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'
import { Field, type FieldProps } from './Field'
import { findOptionLabel, Select, type SelectProps } from './Select'
import { useInputStyles } from './useInputStyles'

export function SelectField<Value extends string>(props: SelectProps<Value> & FieldProps): ReactNode {
  const { isOptional, error, style, ...selectProps } = props
  const inputStyles = useInputStyles()

  return (
    <Field label={props.label} isOptional={isOptional} error={error} style={style}>
      <Select {...selectProps} style={[inputStyles.box, error !== undefined && inputStyles.invalid]}>
        <AppText style={inputStyles.value}>{findOptionLabel(props.options, props.value)}</AppText>
        <Icon icon={ChevronDown} color="textMuted" />
      </Select>
    </Field>
  )
}
