import { CORNER_RADIUS, FLOATING_SHADOW } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Raises a notice above the chart. */
export function FloatingCard({ children, isCompact }: { children: ReactNode; isCompact?: boolean }): ReactNode {
  const styles = useStyles()

  return <View style={[styles.card, isCompact && styles.compact]}>{children}</View>
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden'
  },
  compact: { alignSelf: 'flex-start', maxWidth: '100%', pointerEvents: 'none' }
}))
