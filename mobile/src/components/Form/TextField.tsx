import { TEXT_VARIANTS } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import { type ReactNode, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Field, type FieldProps } from './Field'
import { useInputStyles } from './useInputStyles'

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    label: string
    unit?: string
    /** Shows the value in the large figure size. */
    isFigure?: boolean
    /** Draws the error border for an error that an enclosing `Field` shows. */
    isInvalid?: boolean
    ref?: Ref<TextInput>
  }

export function TextField({
  label,
  isOptional,
  error,
  style,
  unit,
  isFigure,
  isInvalid,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles()
  const { colors, typeface } = useAppearance()
  const [isFocused, setIsFocused] = useState(false)
  const { fontSize, maxFontScale } = TEXT_VARIANTS[isFigure ? 'figure' : 'body']
  const font = { color: colors.text, fontFamily: isFigure ? typeface.boldFamily : typeface.mediumFamily, fontSize }

  return (
    <Field label={label} isOptional={isOptional} error={error} style={style}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          (isInvalid || error !== undefined) && inputStyles.invalid
        ]}
      >
        <TextInput
          aria-label={label}
          // The system's text menu offers Copy and Share, and records must not leave the app.
          contextMenuHidden
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputStyles.value,
            styles.input,
            font,
            isFigure && styles.figure,
            inputProps.multiline && styles.multiline
          ]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color="textMuted">{unit}</AppText>}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  figure: { minHeight: 68 },
  input: { includeFontPadding: false, minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
  multiline: { minHeight: 88, paddingVertical: 10, textAlignVertical: 'top' }
})
