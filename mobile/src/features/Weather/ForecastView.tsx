import { AppText } from '@components/Elements/AppText'
import { SegmentedControl } from '@components/Form/SegmentedControl'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DailyList } from './DailyList'
import type { PeriodListProps } from './ForecastList'
import { HourlyList } from './HourlyList'

const PERIODS = ['hours', 'days'] as const

/** `children` are notices above the period control. */
export function ForecastView({ children, ...listProps }: PeriodListProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('hours')
  const options = PERIODS.map(value => ({ value, label: t(`weather.period.${value}`) }))
  const PeriodList = period === 'hours' ? HourlyList : DailyList

  return (
    <>
      <PeriodList {...listProps}>
        {children}
        <View style={styles.periodControl}>
          <SegmentedControl label={t('weather.period.label')} options={options} value={period} onChange={setPeriod} />
        </View>
      </PeriodList>
      <View style={styles.credit}>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {t('weather.credit', { source: listProps.forecast.source })}
        </AppText>
      </View>
    </>
  )
}

const useStyles = createStyleHook(colors => ({
  credit: { borderColor: colors.border, borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  periodControl: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
}))
