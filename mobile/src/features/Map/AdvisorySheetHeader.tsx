import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { TONES } from '@constants/colors'
import { SPACING } from '@constants/layout'
import { formatCoverage } from '@features/Advisories/coverageText'
import { joinFacts } from '@features/Advisories/factText'
import type { LocatedAdvisory } from '@features/Advisories/LocatedAdvisory'
import { formatValidity } from '@features/Advisories/validityText'
import { useAppearance } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

export function AdvisorySheetHeader(props: LocatedAdvisory & { onClose: () => void }): ReactNode {
  const { advisory, origin, onClose } = props
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const validity = formatValidity(t, advisory, useCurrentTime())
  const swatchColor = colors[TONES[ADVISORY_TONES[advisory.type]].foreground]

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
          {joinFacts([t(`common.advisoryType.${advisory.type}`), validity, advisory.sourceAgency])}
        </AppText>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
            <AppText
              variant="heading"
              role="heading"
              aria-live="polite"
              maxFontSizeMultiplier={1.3}
              style={styles.titleText}
            >
              {formatAdvisoryTitle(t, advisory)}
            </AppText>
          </View>
          <AppText color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatCoverage(t, props) ?? t('advisories.list.origin', { landingCentre: origin.name })}
          </AppText>
        </View>
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', flexDirection: 'row', marginRight: -SPACING.md, paddingTop: SPACING.xs },
  swatch: { height: 14, width: 14 },
  texts: { flex: 1 },
  title: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
  titleRow: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  titleText: { flexShrink: 1 }
})
