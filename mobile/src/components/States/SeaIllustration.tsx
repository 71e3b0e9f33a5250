import { useAppearance } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon } from '../Elements/Icon'

/** An icon on a disc that rises from two waves. */
export function SeaIllustration({ icon }: { icon: LucideIcon }): ReactNode {
  const { colors } = useAppearance()

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={168} height={128} fill="none" strokeLinecap="round" strokeWidth={3} style={styles.drawing}>
        <Path d="M44 104a60 60 0 1 1 80 0q-10 9-20 0t-20 0-20 0-20 0Z" fill={colors.primaryTint} y={1} />
        <Path d="M4 105q10-9 20 0t20 0 20 0 20 0 20 0 20 0 20 0 20 0" stroke={colors.primary} />
        <Path d="M44 119q10 9 20 0t20 0 20 0 20 0" stroke={colors.primaryMuted} />
      </Svg>
      <Icon icon={icon} color="primary" size={52} />
    </View>
  )
}

const styles = StyleSheet.create({
  drawing: { left: 0, position: 'absolute', top: 0 },
  frame: { alignItems: 'center', alignSelf: 'center', height: 128, paddingTop: 28, width: 168 }
})
