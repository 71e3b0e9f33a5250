import { SPACING } from '@constants/layout'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** Insets a group of fields. The editor has no padding of its own, because its chart and rows span the screen. */
export function FormSection({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.section}>{children}</View>
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
})
