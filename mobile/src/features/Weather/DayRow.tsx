import type { Position } from '@chakara/domain/geo/position'
import { DAY_MS } from '@chakara/domain/time/durations'
import { getIstDate, getIstDayStart } from '@chakara/domain/time/ist'
import type { ForecastDay } from '@chakara/domain/weather/forecastDays'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useTimeFormat } from '@hooks/useTimeFormat'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConditionSummary } from './ConditionSummary'
import { useIsTableLayout } from './hourTable'
import { useWeatherFormat } from './useWeatherFormat'
import { WeatherSymbolIcon } from './WeatherSymbolIcon'
import { WindGauge } from './WindGauge'

const MIN_DAY_TABLE_WIDTH = 384

type DayRowProps = {
  day: ForecastDay
  position: Position
  currentTime: number
  scaleMaxMps: number
  isExpanded: boolean
  onPress: () => void
}

export function DayRow({ day, position, currentTime, scaleMaxMps, isExpanded, onPress }: DayRowProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatWeekday, formatDayAndMonth } = useTimeFormat()
  const { describeConditions } = useWeatherFormat()
  const isTableLayout = useIsTableLayout(MIN_DAY_TABLE_WIDTH)
  const noonTime = getIstDayStart(day.date) + DAY_MS / 2
  const isToday = day.date === getIstDate(currentTime)
  const dayName = isToday ? t('time.today') : formatWeekday(noonTime)
  const captions = [formatDayAndMonth(noonTime), ...(isToday ? [t('weather.day.fromNow')] : [])]
  const missingHoursText = day.missingHourCount > 0 && t('weather.day.missingHours', { count: day.missingHourCount })
  const label = [dayName, ...captions, missingHoursText, describeConditions(day)].filter(Boolean).join(', ')

  const icon = <WeatherSymbolIcon symbol={day.symbol} time={noonTime} position={position} size={30} />

  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <View style={isTableLayout ? styles.dateColumn : styles.dateLine}>
        <AppText isBold>{dayName}</AppText>
        <AppText variant="caption" color="textMuted">
          {captions.join(isTableLayout ? '\n' : ' · ')}
        </AppText>
      </View>
      {isTableLayout && icon}
      <ConditionSummary conditions={day} leading={!isTableLayout && icon}>
        <View style={styles.gaugeLine}>
          <WindGauge conditions={day} scaleMaxMps={scaleMaxMps} />
          <Icon icon={ChevronDown} color="textMuted" size={16} rotationDeg={isExpanded ? 180 : 0} />
        </View>
        {missingHoursText && <Badge tone="caution" icon={ClockAlert} label={missingHoursText} />}
      </ConditionSummary>
    </Touchable>
  )
}

const useStyles = createStyleHook(colors => ({
  dateColumn: { minWidth: 54 },
  dateLine: { alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', width: '100%' },
  gaugeLine: { alignItems: 'center', flexDirection: 'row', gap: 6, marginVertical: -2 },
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11
  }
}))
