import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** The navy panel around the figures of a trip. Its border separates it from the night theme's background. */
export function TripCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()

  return <View style={styles.card}>{children}</View>
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.brand,
    borderColor: colors.brandRaised,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  }
}))
