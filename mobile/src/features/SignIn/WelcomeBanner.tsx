import { AppText } from '@components/Elements/AppText'
import { Logo } from '@components/Elements/Logo'
import { SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

const COMPACT_WINDOW_HEIGHT = 700

export function WelcomeBanner(): ReactNode {
  const { t } = useTranslation()
  const { colors, fontScale } = useAppearance()
  const isCompact = useWindowDimensions().height / fontScale < COMPACT_WINDOW_HEIGHT

  return (
    <>
      <View style={styles.brand}>
        <Logo size={isCompact ? 72 : 132} />
        <AppText variant={isCompact ? 'title' : 'figure'} color="onBrand">
          {t('signIn.appName')}
        </AppText>
        <AppText
          variant={isCompact ? 'body' : 'heading'}
          isBold={false}
          color="onBrandMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {t('signIn.tagline')}
        </AppText>
      </View>
      <Svg width="100%" height={48} viewBox="0 0 390 48" preserveAspectRatio="none" aria-hidden style={styles.waves}>
        <Path d="M0 18C60-4 110 30 170 22S270-12 390 16V48H0Z" fill={colors.brandAccent} opacity={0.25} />
        <Path d="M0 36C70 56 110 24 175 26S290 62 390 32V48H0Z" fill={colors.surface} />
      </Svg>
    </>
  )
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', flexGrow: 1, gap: SPACING.xs, justifyContent: 'center', padding: SPACING.lg },
  // The overlap prevents a hairline between the waves and the form.
  waves: { marginBottom: -1 }
})
