import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useGoBack } from '@hooks/useGoBack'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '../Buttons/IconButton'
import { AppText } from '../Elements/AppText'

type ScreenHeaderProps = {
  title: string
  subtitle?: string
  /** Replaces the navigation to the previous screen. */
  onBack?: () => void
  /** Actions or a badge at the end of the row. */
  children?: ReactNode
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const goBack = useGoBack()

  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack ?? goBack} />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  header: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs
  },
  titles: { flex: 1, minWidth: '30%' }
}))
