import { SPACING } from '@constants/layout'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { SeaIllustration } from './SeaIllustration'

type EmptyStateProps = Pick<ScrollViewProps, 'refreshControl'> & {
  icon: LucideIcon
  title: string
  message: string
  /** The next action. */
  children?: ReactNode
}

/** Fills the remaining space with an empty, offline or error state. It scrolls, so render it in place of a list. */
export function EmptyState({ icon, title, message, refreshControl, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
      <SeaIllustration icon={icon} />
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, marginTop: SPACING.xl },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  title: { marginBottom: SPACING.sm, marginTop: SPACING.lg }
})
