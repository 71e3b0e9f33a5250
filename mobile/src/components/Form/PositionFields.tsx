import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { Field } from './Field'
import { FieldPair } from './FieldPair'
import { TextField } from './TextField'
import { LATITUDE_EXAMPLE, LONGITUDE_EXAMPLE, type PositionInput } from './usePositionInput'

const ANGLES = [
  { name: 'latitude', example: LATITUDE_EXAMPLE },
  { name: 'longitude', example: LONGITUDE_EXAMPLE }
] as const

// Both keyboards show digits together with the space and the decimal point.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password'

const MIN_FIELD_WIDTH_DP = 136

type PositionFieldsProps = { input: PositionInput; contextMenuHidden?: boolean }

export function PositionFields({ input, contextMenuHidden = true }: PositionFieldsProps): ReactNode {
  const { t } = useTranslation()
  const errors = new Set([input.latitude.error, input.longitude.error, input.error].filter(Boolean))

  return (
    <Field error={errors.size > 0 ? [...errors].join('\n') : undefined}>
      <FieldPair minFieldWidth={MIN_FIELD_WIDTH_DP}>
        {ANGLES.map(({ name, example }) => (
          <TextField
            key={name}
            label={t(`form.position.${name}`)}
            placeholder={example}
            value={input[name].value}
            onChangeText={input[name].onChangeText}
            isInvalid={input[name].error !== undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            contextMenuHidden={contextMenuHidden}
            keyboardType={KEYBOARD_TYPE}
          />
        ))}
      </FieldPair>
    </Field>
  )
}
