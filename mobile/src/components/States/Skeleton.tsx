import type { ColorToken } from '@constants/colors'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type DimensionValue, StyleSheet, View } from 'react-native'

type SkeletonBlockProps = { height: number; width?: DimensionValue; color?: ColorToken }

export function SkeletonBlock({ height, width = '100%', color = 'inputFill' }: SkeletonBlockProps): ReactNode {
  const { colors } = useAppearance()

  return <View style={{ backgroundColor: colors[color], borderRadius: CORNER_RADIUS, height, width }} />
}

/** The loading state of a list. `children` are blocks above the rows. */
export function SkeletonList({ rowCount, children }: { rowCount: number; children?: ReactNode }): ReactNode {
  const { t } = useTranslation()

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={44} width={44} />
          <View style={styles.lines}>
            <SkeletonBlock height={18} width="55%" />
            <SkeletonBlock height={14} width="85%" />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: SPACING.sm },
  list: { flex: 1, gap: SPACING.lg, overflow: 'hidden', padding: SPACING.lg },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md }
})
