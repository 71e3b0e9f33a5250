import { MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '../Elements/AppText'

/** The heading above a group of rows. `children` is a total or an action at the end of the row. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const styles = useStyles()

  return (
    <View style={styles.heading}>
      <AppText variant="small" color="textMuted" isBold role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  heading: {
    alignItems: 'center',
    backgroundColor: colors.canvas,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE - SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm
  },
  title: { flex: 1, paddingVertical: SPACING.xs }
}))
