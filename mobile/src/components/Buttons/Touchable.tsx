import { MIN_TOUCH_SIZE } from '@constants/layout'
import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

export const PRESSED_OPACITY = 0.65

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** The base of every control: a button role, the minimum touch size, and pressed and disabled states. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.55 },
  pressed: { opacity: PRESSED_OPACITY }
})
