import { type Tone, TONES } from '@constants/colors'
import { CORNER_RADIUS } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconProps } from './Icon'

export function IconTile({ tone, ...iconProps }: Omit<IconProps, 'color' | 'size'> & { tone: Tone }): ReactNode {
  const { colors } = useAppearance()

  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon {...iconProps} color={TONES[tone].foreground} size={24} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: CORNER_RADIUS, height: 44, justifyContent: 'center', width: 44 }
})
