import { SPACING } from '@constants/layout'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'

import { Field } from './Field'
import { TextField } from './TextField'
import { LATITUDE_EXAMPLE, LONGITUDE_EXAMPLE, type PositionInput } from './usePositionInput'

const ANGLE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  // Both keyboards show digits together with the space and the decimal point.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password'
} as const

type PositionFieldsProps = { input: PositionInput; contextMenuHidden?: boolean }

export function PositionFields({ input, contextMenuHidden = true }: PositionFieldsProps): ReactNode {
  const { t } = useTranslation()

  return (
    <Field error={input.error}>
      <View style={styles.row}>
        <TextField
          {...ANGLE_INPUT_PROPS}
          {...input.latitude}
          label={t('form.position.latitude')}
          placeholder={LATITUDE_EXAMPLE}
          contextMenuHidden={contextMenuHidden}
          style={styles.field}
        />
        <TextField
          {...ANGLE_INPUT_PROPS}
          {...input.longitude}
          label={t('form.position.longitude')}
          placeholder={LONGITUDE_EXAMPLE}
          contextMenuHidden={contextMenuHidden}
          style={styles.field}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm }
})
