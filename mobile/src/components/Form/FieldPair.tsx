import { SPACING } from '@constants/layout'
import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

type FieldPairProps = {
  children: ReactNode
  /** At a font scale of 1. */
  minFieldWidth?: number
}

/** Two fields side by side, or one above the other when the screen is narrow or the font is large. */
export function FieldPair({ children, minFieldWidth = 155 }: FieldPairProps): ReactNode {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale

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
