import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Touchable } from '../Buttons/Touchable'
import { AppText } from '../Elements/AppText'
import type { SelectProps } from './Select'

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange
}: SelectProps<Value>): ReactNode {
  const styles = useStyles()
  // Segments are nearly equal in width, and a long word widens its segment instead of breaking.
  const minWidth = `${80 / options.length}%` as const

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <AppText
              align="center"
              color={isSelected ? 'text' : 'textMuted'}
              isBold={isSelected}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  segment: {
    borderColor: colors.inputFill,
    borderRadius: CORNER_RADIUS + 2,
    borderWidth: 3,
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs
  },
  selected: { backgroundColor: colors.selectedSegment },
  track: { backgroundColor: colors.inputFill, borderRadius: CORNER_RADIUS, flexDirection: 'row', flexWrap: 'wrap' }
}))
