import type { ColorToken } from '@constants/colors'
import { CORNER_RADIUS, FLOATING_SHADOW } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Icon } from '../Elements/Icon'
import { Touchable } from './Touchable'

type IconButtonProps = {
  icon: LucideIcon
  /** For screen readers. */
  label: string
  onPress: () => void
  color?: ColorToken
  /** `floating` is the shadowed square for use over the chart. */
  variant?: 'plain' | 'floating' | 'onBrand'
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'plain',
  isDisabled,
  style
}: IconButtonProps): ReactNode {
  const styles = useStyles()

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon icon={icon} color={color ?? (variant === 'onBrand' ? 'onBrand' : 'text')} size={24} />
    </Touchable>
  )
}

const useStyles = createStyleHook(colors => ({
  floating: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, boxShadow: FLOATING_SHADOW },
  onBrand: { backgroundColor: colors.brandRaised },
  plain: { alignItems: 'center', borderRadius: CORNER_RADIUS, justifyContent: 'center' }
}))
