import { type Tone, TONES } from '@constants/colors'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useAppearance } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '../Buttons/Button'
import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'

export type NoticeProps = {
  tone: Tone
  icon: LucideIcon
  message: string
  action?: { label: string; onPress: () => void }
  /** Removes the rounded corners, for a notice that spans the screen. */
  isFullWidth?: boolean
  /** Makes a screen reader say the message when it appears. Defaults to true for the tone `danger`. */
  isAnnounced?: boolean
}

export function Notice({ tone, icon, message, action, isFullWidth, isAnnounced }: NoticeProps): ReactNode {
  const { colors } = useAppearance()
  const { foreground, background } = TONES[tone]

  useAnnouncement((isAnnounced ?? tone === 'danger') ? message : undefined)

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, !isFullWidth && styles.rounded]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <AppText
          maxFontSizeMultiplier={1.5}
          variant="small"
          role={tone === 'danger' ? 'alert' : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <Button variant="link" label={action.label} onPress={action.onPress} style={styles.action} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  action: { maxWidth: '100%' },
  content: { alignItems: 'center', columnGap: SPACING.md, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  // A longer action moves below the message.
  message: { flexBasis: '65%', flexGrow: 1, paddingVertical: 10 },
  notice: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  rounded: { borderRadius: CORNER_RADIUS, paddingHorizontal: SPACING.md }
})
