import { BUTTON_HEIGHT, FLOATING_SHADOW, SPACING } from '@constants/layout'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button, type ButtonProps } from './Button'

/** The bottom padding that lets a list scroll its last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.lg

/** The "add" action of a list, at the bottom right of its parent. */
export function FloatingButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button label={label} onPress={onPress} icon={Plus} style={styles.button} />
}

const styles = StyleSheet.create({
  button: {
    bottom: SPACING.lg,
    boxShadow: FLOATING_SHADOW,
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    position: 'absolute',
    right: SPACING.lg
  }
})
