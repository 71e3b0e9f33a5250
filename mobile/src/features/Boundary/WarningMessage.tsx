import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import type { ColorToken } from '@constants/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** The banner does not scroll, and must leave room for the screen below it. */
const MAX_FONT_SCALE = 1.2

type WarningMessageProps = { icon: LucideIcon; color: ColorToken; title: string; detail: string; isUrgent?: boolean }

export function WarningMessage({ icon, color, title, detail, isUrgent }: WarningMessageProps): ReactNode {
  return (
    <>
      <Icon icon={icon} color={color} size={isUrgent ? 40 : 28} />
      <View style={styles.texts}>
        <AppText role="alert" aria-live="assertive" color={color} isBold maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant={isUrgent ? 'body' : 'small'} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  texts: { flex: 1 }
})
