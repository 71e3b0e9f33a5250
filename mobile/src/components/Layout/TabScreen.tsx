import { SPACING } from '@constants/layout'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Screen } from './Screen'

/** A tab's root screen, with a large title. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen isBottomInsetHandled>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
})
