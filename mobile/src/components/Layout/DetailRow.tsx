import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '../Elements/AppText'

/** A label and its value under a rule. A value that does not fit moves to its own line. */
export function DetailRow({ label, value, isBold }: { label: string; value: string; isBold?: boolean }): ReactNode {
  const styles = useStyles()

  return (
    <View accessible style={styles.row}>
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
      <AppText align="right" isBold={isBold} style={styles.value}>
        {value}
      </AppText>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  row: {
    alignItems: 'center',
    borderColor: colors.border,
    borderTopWidth: 1,
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.sm
  },
  value: { flexGrow: 1, maxWidth: '100%' }
}))
