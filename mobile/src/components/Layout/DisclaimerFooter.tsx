import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'

export function DisclaimerFooter(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()

  return (
    <View style={styles.footer}>
      <Icon icon={Info} color="textMuted" size={16} />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.text}>
        {t('common.disclaimerFooter')}
      </AppText>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  footer: {
    alignItems: 'center',
    backgroundColor: colors.canvas,
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm
  },
  text: { flex: 1 }
}))
