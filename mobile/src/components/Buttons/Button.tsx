import type { ColorToken } from '@constants/colors'
import { BUTTON_HEIGHT, CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import { createStyleHook, useAppearance } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'
import { Touchable } from './Touchable'

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'primary'
} satisfies Record<string, ColorToken>

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof LABEL_COLORS
  icon?: LucideIcon
  isBusy?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style
}: ButtonProps): ReactNode {
  const styles = useStyles()
  const { colors } = useAppearance()
  const labelColor = LABEL_COLORS[variant]

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[styles.base, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={labelColor} size={20} />}
      <AppText color={labelColor} isBold align="center" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const useStyles = createStyleHook(colors => ({
  base: {
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs
  },
  danger: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  label: { flexShrink: 1 },
  link: { gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 }
}))
