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
    <View accessible style={styles.row}>
      <View aria-hidden style={styles.channel}>
        <Icon icon={Radio} color="danger" size={26} />
        <AppText variant="figure" color="danger">
          {DISTRESS_CHANNEL}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{t('help.radioTitle', { channel: DISTRESS_CHANNEL })}</AppText>
        <AppText variant="small" color="textMuted">
          {t('help.radioText')}
        </AppText>
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  channel: {
    alignItems: 'center',
    backgroundColor: colors.dangerTint,
    borderRadius: CORNER_RADIUS,
    paddingBottom: SPACING.xs,
    paddingTop: SPACING.sm,
    width: 88
  },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  texts: { flex: 1 }
}))
