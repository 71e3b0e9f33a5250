import type { Tone } from '@constants/colors'
import { SPACING } from '@constants/layout'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { IconTile } from '../Elements/IconTile'

type ExplanationItemProps = { icon: LucideIcon; tone: Tone; title: string; text: string }

export function ExplanationItem({ icon, tone, title, text }: ExplanationItemProps): ReactNode {
  return (
    <View accessible style={styles.item}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText isBold>{title}</AppText>
        <AppText color="textMuted">{text}</AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 }
})
