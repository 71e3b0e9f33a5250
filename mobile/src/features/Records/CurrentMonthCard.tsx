import { type CatchDay, listPeriodCatches } from '@chakara/domain/catches/catchDays'
import { getIstMonth, listMonthlyTotals } from '@chakara/domain/catches/monthlyTotals'
import { calculateCatchTotals } from '@chakara/domain/catches/totals'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useRouter } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MonthBar } from './MonthBar'
import { useTotalsFormat } from './useTotalsFormat'

/** Its bars are too narrow to be touch targets, so the whole card opens the screen on which a month is selected. */
export function CurrentMonthCard({ days }: { days: readonly CatchDay[] }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const { formatWeight } = useMeasurementFormat()
  const { formatCurrentMonth, describeTotals } = useTotalsFormat()
  const currentMonth = getIstMonth(useCurrentTime())
  const totals = calculateCatchTotals(listPeriodCatches(days, currentMonth))

  return (
    <Touchable onPress={() => router.navigate('/catch-totals')} style={styles.card}>
      <View style={styles.figures}>
        <Figure
          label={formatCurrentMonth(currentMonth)}
          measurement={formatWeight(totals.weightKg)}
          size="figure"
          style={styles.total}
        />
        <View aria-hidden style={styles.chart}>
          {listMonthlyTotals(days, currentMonth, currentMonth).map(total => (
            <MonthBar key={total.month} total={total} isSelected={total.month === currentMonth} size="small" />
          ))}
        </View>
      </View>
      <View style={styles.footer}>
        <AppText variant="small" color="textMuted" style={styles.description}>
          {describeTotals(totals)}
        </AppText>
        <View style={styles.link}>
          <AppText variant="small" color="primary" isBold>
            {t('records.totals.link')}
          </AppText>
          <Icon icon={ChevronRight} color="primary" size={18} />
        </View>
      </View>
    </Touchable>
  )
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs
  },
  chart: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 2,
    justifyContent: 'space-between',
    maxWidth: '100%'
  },
  description: { maxWidth: '100%' },
  figures: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  footer: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  link: { alignItems: 'center', flexDirection: 'row', marginLeft: 'auto' },
  total: { flexGrow: 3, maxWidth: '100%' }
}))
