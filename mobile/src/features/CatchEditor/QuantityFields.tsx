import { MAX_CATCH_WEIGHT_KG, MAX_FISH_COUNT } from '@chakara/domain/records/catch'
import { FormTextField } from '@components/Form/FormTextField'
import { SPACING } from '@constants/layout'
import { TEXT_VARIANTS } from '@constants/typography'
import { type ReactNode, useEffect, useRef } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native'

import type { CatchFormControl } from './catchForm'

const FIGURE_DIGIT_WIDTH = 27
const INPUT_PADDING_WIDTH = 26
const UNIT_CHARACTER_WIDTH = 13
/** Fits three digits, and the longest word of the Tamil label. */
const MIN_COUNT_WIDTH = 115

/** The weight and the count. Each field widens with its text, and the row wraps before a digit is clipped. */
export function QuantityFields({ control }: { control: CatchFormControl }): ReactNode {
  const { t } = useTranslation()
  const weightInputRef = useRef<TextInput>(null)
  const [species, weightText, countText] = useWatch({ control, name: ['species', 'weightKg', 'count'] })
  const { errors } = useFormState({ control })
  const { fontScale } = useWindowDimensions()
  const unit = t('measurements.kilograms')
  const unitWidth = unit.length * UNIT_CHARACTER_WIDTH * fontScale
  const digitWidth = FIGURE_DIGIT_WIDTH * Math.min(fontScale, TEXT_VARIANTS.figure.maxFontScale)
  const weightWidth = Math.max(weightText.length, 4) * digitWidth + unitWidth + INPUT_PADDING_WIDTH
  const countWidth = Math.max(countText.length * digitWidth + INPUT_PADDING_WIDTH, MIN_COUNT_WIDTH * fontScale)

  // Selecting a species opens the keypad, which saves one press for each catch.
  useEffect(() => {
    if (species !== '' && weightText === '') weightInputRef.current?.focus()
  }, [species, weightText])

  return (
    <View style={[styles.row, (errors.weightKg ?? errors.count) && styles.invalidRow]}>
      <FormTextField
        ref={weightInputRef}
        control={control}
        name="weightKg"
        label={t('records.catchEditor.weight')}
        errorText={t('records.catchEditor.weightError', { max: MAX_CATCH_WEIGHT_KG })}
        unit={unit}
        isFigure
        inputMode="decimal"
        style={[styles.field, { flexBasis: weightWidth }]}
      />
      <FormTextField
        control={control}
        name="count"
        label={t('records.catchEditor.count')}
        errorText={t('records.catchEditor.countError', { max: MAX_FISH_COUNT })}
        isOptional
        isFigure
        inputMode="numeric"
        style={[styles.field, { flexBasis: countWidth }]}
      />
    </View>
  )
}

// The inputs stay level: they align at the bottom when a label wraps, and at the top when an error is shown.
const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
  invalidRow: { alignItems: 'flex-start' },
  row: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md }
})
