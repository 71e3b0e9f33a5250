import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

/** The buttons at the bottom of a screen. They share one row, and wrap when their labels are long. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()

  return (
    <View style={styles.bar}>
      {Children.map(children, child => child && <View style={styles.action}>{child}</View>)}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  action: { flexGrow: 1, maxWidth: '100%', minWidth: '26%' },
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  }
}))
