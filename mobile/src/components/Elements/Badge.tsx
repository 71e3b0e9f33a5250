import { type Tone, TONES } from '@constants/colors'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'
import { Icon } from './Icon'

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: LucideIcon }): ReactNode {
  const { colors } = useAppearance()
  const { foreground, background } = TONES[tone]

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <AppText variant="caption" color={foreground} isBold maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3
  },
  label: { flexShrink: 1 }
})
