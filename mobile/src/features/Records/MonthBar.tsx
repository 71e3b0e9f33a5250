import type { MonthlyTotal } from '@chakara/domain/catches/monthlyTotals'
import { getIstDayStart } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { createStyleHook } from '@hooks/useAppearance'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { View } from 'react-native'

const MIN_BAR_HEIGHT = 2
const BAR_SIZES = { small: { width: 20, maxHeight: 52 }, large: { width: 36, maxHeight: 110 } }

type MonthBarProps = { total: MonthlyTotal; isSelected: boolean; size: keyof typeof BAR_SIZES }

export function MonthBar({ total, isSelected, size }: MonthBarProps): ReactNode {
  const styles = useStyles()
  const { formatMonth } = useTimeFormat()
  const { width, maxHeight } = BAR_SIZES[size]
  const height = Math.max(MIN_BAR_HEIGHT, total.relativeWeight * maxHeight)

  return (
    <View style={styles.column}>
      <View style={[styles.bar, isSelected && styles.selectedBar, { height, width }]} />
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'textMuted'}
        isBold={isSelected}
        maxFontSizeMultiplier={1.1}
      >
        {formatMonth(getIstDayStart(`${total.month}-01`))}
      </AppText>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: { backgroundColor: colors.primaryMuted, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  column: { alignItems: 'center', flexShrink: 1, gap: 2, minWidth: 24 },
  selectedBar: { backgroundColor: colors.primary }
}))
