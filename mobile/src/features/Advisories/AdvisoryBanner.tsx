import type { AdvisoryType } from '@chakara/domain/advisories/advisory'
import { Icon } from '@components/Elements/Icon'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { TONES } from '@constants/colors'
import { SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { ADVISORY_ICONS } from './advisoryIcons'

/** Replaces the chart for an advisory without geometry. */
export function AdvisoryBanner({ type, isExpired }: { type: AdvisoryType; isExpired: boolean }): ReactNode {
  const { colors } = useAppearance()
  const { foreground, background } = TONES[isExpired ? 'neutral' : ADVISORY_TONES[type]]

  return (
    <View aria-hidden style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={ADVISORY_ICONS[type]} color={foreground} size={64} />
      <Svg width="100%" height={32} viewBox="0 0 400 32" preserveAspectRatio="none">
        <Path d="M0 14q50 16 100 0t100 0 100 0 100 0v18H0Z" fill={colors[foreground]} opacity={0.2} />
        <Path d="M0 22q50-16 100 0t100 0 100 0 100 0v11H0Z" fill={colors.surface} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xl }
})
