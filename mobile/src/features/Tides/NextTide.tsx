import type { TideEvent } from '@chakara/domain/tides/tide'
import { countIstDaysBetween, formatIstTime } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

export function NextTide({ event, currentTime }: { event: TideEvent; currentTime: number }): ReactNode {
  const { t } = useTranslation()
  const { formatMetres } = useMeasurementFormat()
  const { formatWeekday, formatDayAndMonth } = useTimeFormat()
  const dayOffset = countIstDaysBetween(currentTime, event.time)

  return (
    <View>
      <View style={styles.time}>
        <AppText variant="heading">{formatIstTime(event.time)}</AppText>
        {dayOffset > 0 && (
          <AppText variant="caption" color="textMuted">
            {dayOffset === 1 ? formatWeekday(event.time) : formatDayAndMonth(event.time)}
          </AppText>
        )}
      </View>
      <AppText variant="small" color="textMuted">
        {t(`tides.card.${event.kind}`, { height: formatMetres(event.heightM, 2).text })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  time: { alignItems: 'baseline', flexDirection: 'row', gap: SPACING.xs }
})
