import type { CatchDay } from '@chakara/domain/catches/catchDays'
import { addMonths, listMonthlyTotals } from '@chakara/domain/catches/monthlyTotals'
import type { CatchTotals } from '@chakara/domain/catches/totals'
import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MonthlyChart } from './MonthlyChart'
import { useTotalsFormat } from './useTotalsFormat'

type MonthOverviewProps = {
  days: readonly CatchDay[]
  month: string
  currentMonth: string
  /** The totals of `month`. */
  totals: CatchTotals
  onSelectMonth: (month: string) => void
}

export function MonthOverview({ days, month, currentMonth, totals, onSelectMonth }: MonthOverviewProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatWeight } = useMeasurementFormat()
  const { formatCurrentMonth, formatMonthAndYear, describeTotals } = useTotalsFormat()
  const hasEarlierCatch = days.some(({ date }) => date < `${month}-01`)

  return (
    <View style={styles.overview}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {month === currentMonth ? formatCurrentMonth(month) : formatMonthAndYear(month)}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('records.totals.previousMonth')}
          isDisabled={!hasEarlierCatch}
          onPress={() => onSelectMonth(addMonths(month, -1))}
          style={styles.button}
        />
        <IconButton
          icon={ChevronRight}
          label={t('records.totals.nextMonth')}
          isDisabled={month >= currentMonth}
          onPress={() => onSelectMonth(addMonths(month, 1))}
          style={styles.button}
        />
      </View>
      <Figure measurement={formatWeight(totals.weightKg)} size="figure" />
      <AppText variant="small" color="textMuted" style={styles.description}>
        {describeTotals(totals)}
      </AppText>
      <MonthlyChart
        totals={listMonthlyTotals(days, month, currentMonth)}
        selectedMonth={month}
        onSelect={onSelectMonth}
      />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  button: { borderColor: colors.border, borderWidth: 1 },
  description: { marginBottom: SPACING.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  overview: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
    padding: SPACING.lg,
    paddingTop: SPACING.md
  },
  title: { flex: 1 }
}))
