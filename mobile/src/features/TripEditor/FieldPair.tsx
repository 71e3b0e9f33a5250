import { SPACING } from '@constants/layout'
import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

const MIN_FIELD_WIDTH_DP = 155

/** Two fields side by side, or one above the other when the screen is narrow or the font is large. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH_DP * useWindowDimensions().fontScale

  return (
    <View style={styles.pair}>
      {Children.map(children, child => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  pair: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md }
})
