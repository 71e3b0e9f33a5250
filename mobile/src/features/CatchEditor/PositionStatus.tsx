import { AppText } from '@components/Elements/AppText'
import { Icon, type IconProps } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type PositionStatusProps = Pick<IconProps, 'icon' | 'color'> & {
  /** The parts share one line where they fit, so a latitude or longitude is never split. */
  titleParts: string[]
  detail?: string
}

export function PositionStatus({ icon, color, titleParts, detail }: PositionStatusProps): ReactNode {
  return (
    <View accessible style={styles.status}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <View style={styles.title}>
          {titleParts.map((part, index) => (
            <AppText key={index} variant="small" isBold maxFontSizeMultiplier={1.3} style={styles.titlePart}>
              {part}
            </AppText>
          ))}
        </View>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  title: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  titlePart: { maxWidth: '100%' }
})
