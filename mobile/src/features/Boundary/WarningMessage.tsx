import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import type { ColorToken } from '@constants/colors'
import { SPACING } from '@constants/layout'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** The banner does not scroll, and must leave room for the screen below it. */
const MAX_FONT_SCALE = 1.2
const ICON_SIZE = 28

type WarningMessageProps = {
  icon: LucideIcon
  color: ColorToken
  title: string
  detail: string
  isUrgent?: boolean
  /** At the end of the title's row. */
  children: ReactNode
}

export function WarningMessage({ icon, color, title, detail, isUrgent, children }: WarningMessageProps): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <Icon icon={icon} color={color} size={ICON_SIZE} />
        <AppText
          role="alert"
          aria-live="assertive"
          color={color}
          isBold
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
      <AppText
        variant={isUrgent ? 'body' : 'small'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.detail}
      >
        {detail}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  detail: { marginLeft: ICON_SIZE + SPACING.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 }
})
