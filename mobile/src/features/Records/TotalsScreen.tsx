import { listPeriodCatches } from '@chakara/domain/catches/catchDays'
import { getIstMonth } from '@chakara/domain/catches/monthlyTotals'
import { calculateCatchTotals } from '@chakara/domain/catches/totals'
import { SPACING } from '@constants/layout'
import { DownloadNotice } from '@features/RecordKeeping/DownloadNotice'
import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { createStyleHook } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { MonthOverview } from './MonthOverview'
import { SpeciesTotals } from './SpeciesTotals'
import { useCatchDays } from './useCatchDays'
import { useTotalsFormat } from './useTotalsFormat'

export function TotalsScreen(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatMonthAndYear } = useTotalsFormat()
  const days = useCatchDays()
  const currentMonth = getIstMonth(useCurrentTime())
  const [month, setMonth] = useState(currentMonth)
  const year = month.slice(0, 4)
  const monthTotals = calculateCatchTotals(listPeriodCatches(days, month))

  return (
    <GatedScreen title={t('records.totals.title')}>
      <DownloadNotice />
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <MonthOverview
          days={days}
          month={month}
          currentMonth={currentMonth}
          totals={monthTotals}
          onSelectMonth={setMonth}
        />
        <SpeciesTotals periodName={formatMonthAndYear(month)} totals={monthTotals} />
        <SpeciesTotals periodName={year} totals={calculateCatchTotals(listPeriodCatches(days, year))} />
      </ScrollView>
    </GatedScreen>
  )
}

const useStyles = createStyleHook(colors => ({
  content: { paddingBottom: SPACING.xl },
  scrollView: { backgroundColor: colors.canvas }
}))
