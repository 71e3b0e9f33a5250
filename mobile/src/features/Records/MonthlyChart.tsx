import type { MonthlyTotal } from '@chakara/domain/catches/monthlyTotals'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { formatNumber } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MonthBar } from './MonthBar'
import { useTotalsFormat } from './useTotalsFormat'

type MonthlyChartProps = { totals: readonly MonthlyTotal[]; selectedMonth: string; onSelect: (month: string) => void }

export function MonthlyChart({ totals, selectedMonth, onSelect }: MonthlyChartProps): ReactNode {
  const { t } = useTranslation()
  const { formatWeight } = useMeasurementFormat()
  const { formatMonthAndYear } = useTotalsFormat()

  return (
    <View role="radiogroup" aria-label={t('records.totals.chartLabel')} style={styles.chart}>
      {totals.map(total => {
        const isSelected = total.month === selectedMonth

        return (
          <Touchable
            key={total.month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatMonthAndYear(total.month)}: ${formatWeight(total.weightKg).text}`}
            onPress={() => onSelect(total.month)}
            style={styles.column}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              isBold={isSelected}
              maxFontSizeMultiplier={1.1}
            >
              {formatNumber(total.weightKg, 0)}
            </AppText>
            <MonthBar total={total} isSelected={isSelected} size="large" />
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  // The minimum height keeps the rows below in position on a page without catches.
  chart: { flexDirection: 'row', minHeight: 150 },
  column: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'flex-end' }
})
