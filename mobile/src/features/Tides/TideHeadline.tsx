import { findHeightRange, type TideState } from '@chakara/domain/tides/tideCurve'
import type { TideDay } from '@chakara/domain/tides/tideDays'
import { getIstDayStart, toEpochMs } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { Figure } from '@components/Elements/Figure'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type TideHeadlineProps = { day: TideDay; state: TideState | null; currentTime: number }

/** The present height and trend or, without a `state`, the date and its tidal range. */
export function TideHeadline({ day, state, currentTime }: TideHeadlineProps): ReactNode {
  const { t } = useTranslation()
  const { formatMetres } = useMeasurementFormat()
  const { formatDate, formatDuration } = useTimeFormat()

  if (state) {
    const { heightM, trend, nextEvent } = state
    const duration = formatDuration(toEpochMs(nextEvent.time) - currentTime)

    return (
      <View accessible style={[styles.headline, styles.present]}>
        <Figure size="figure" measurement={formatMetres(heightM, 2)} />
        <View style={styles.trend}>
          <Badge tone="primary" icon={trend === 'rising' ? ArrowUp : ArrowDown} label={t(`tides.trend.${trend}`)} />
          <AppText variant="small" color="textMuted">
            {t(`tides.countdown.${nextEvent.kind}`, { duration })}
          </AppText>
        </View>
      </View>
    )
  }

  const range = day.hasGap ? null : findHeightRange(day.curve.flat())

  return (
    <View accessible style={[styles.headline, styles.date]}>
      <AppText variant="heading">{formatDate(getIstDayStart(day.date))}</AppText>
      {range && (
        <AppText variant="small" color="textMuted">
          {t('tides.range', { height: formatMetres(range.maxHeightM - range.minHeightM, 2).text })}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  date: { justifyContent: 'center' },
  headline: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm, minHeight: 58 },
  present: { alignItems: 'center', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  trend: { alignItems: 'flex-start', gap: 2, maxWidth: '100%' }
})
