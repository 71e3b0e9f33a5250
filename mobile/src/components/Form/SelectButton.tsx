import { CORNER_RADIUS, FLOATING_SHADOW, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'
import { findOptionLabel, Select, type SelectProps } from './Select'

/** A compact select for a header or a filter row. `isFloating` adds the shadow for use over the chart. */
export function SelectButton<Value extends string>(props: SelectProps<Value> & { isFloating?: boolean }): ReactNode {
  const { isFloating, ...selectProps } = props
  const styles = useStyles()

  return (
    <Select {...selectProps} style={[styles.button, isFloating && styles.floating]}>
      <AppText
        variant={isFloating ? 'body' : 'small'}
        isBold={isFloating}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {findOptionLabel(props.options, props.value)}
      </AppText>
      <Icon icon={ChevronDown} color="textMuted" size={20} />
    </Select>
  )
}

const useStyles = createStyleHook(colors => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm
  },
  floating: { boxShadow: FLOATING_SHADOW },
  label: { flexShrink: 1 }
}))
