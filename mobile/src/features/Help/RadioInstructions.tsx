import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import Radio from 'lucide-react-native/icons/radio'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

const DISTRESS_CHANNEL = 16

export function RadioInstructions(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()

  return (
    <View accessible style={styles.instructions}>
      <View style={styles.header}>
        <View aria-hidden style={styles.channel}>
          <Icon icon={Radio} color="danger" size={26} />
          <AppText variant="title" color="danger" allowFontScaling={false}>
            {DISTRESS_CHANNEL}
          </AppText>
        </View>
        <AppText variant="heading" style={styles.title}>
          {t('help.radioTitle', { channel: DISTRESS_CHANNEL })}
        </AppText>
      </View>
      <AppText color="textMuted">{t('help.radioText')}</AppText>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  channel: {
    alignItems: 'center',
    backgroundColor: colors.dangerTint,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  instructions: { gap: SPACING.sm, padding: SPACING.lg },
  title: { flex: 1 }
}))
