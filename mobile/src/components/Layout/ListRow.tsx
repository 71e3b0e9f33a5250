import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { type AccessibilityProps, View } from 'react-native'

import { Touchable } from '../Buttons/Touchable'
import { Icon } from '../Elements/Icon'

export type ListRowProps = AccessibilityProps & {
  children: ReactNode
  leading?: ReactNode
  trailing?: ReactNode
  onPress?: () => void
  /** Defaults to true when `onPress` is set. */
  hasChevron?: boolean
  /** `row` has a rule below, `card` a border on all sides, and `bare` no border and no padding. */
  variant?: 'row' | 'card' | 'bare'
}

export function ListRow(props: ListRowProps): ReactNode {
  const { children, leading, trailing, onPress, hasChevron, variant = 'row', ...accessibilityProps } = props
  const styles = useStyles()
  const Container = onPress ? Touchable : View

  return (
    <Container onPress={onPress} style={[styles.base, styles[variant]]} {...accessibilityProps}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {(hasChevron ?? onPress !== undefined) && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Container>
  )
}

const useStyles = createStyleHook(colors => ({
  bare: { paddingHorizontal: 0 },
  base: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg
  },
  card: { borderRadius: CORNER_RADIUS, borderWidth: 1, paddingVertical: SPACING.md },
  content: { flex: 1 },
  row: { borderBottomWidth: 1, paddingVertical: 10 },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' }
}))
