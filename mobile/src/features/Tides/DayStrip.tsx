import { getIstDayStart, toIstCalendar } from '@chakara/domain/time/ist'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

type DayStripProps = { dates: string[]; selectedDate: string; onSelect: (date: string) => void }

export function DayStrip({ dates, selectedDate, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles()
  const { formatWeekday, formatDayAndMonth, formatDate } = useTimeFormat()

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      style={styles.scrollView}
    >
      {dates.map(date => {
        const time = getIstDayStart(date)
        const dayOfMonth = toIstCalendar(time).date()
        const isSelected = date === selectedDate

        return (
          <Touchable
            key={date}
            aria-label={formatDate(time)}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="caption" color={isSelected ? 'surface' : 'textMuted'}>
              {formatWeekday(time)}
            </AppText>
            <AppText variant="heading" color={isSelected ? 'surface' : 'text'}>
              {dayOfMonth === 1 ? formatDayAndMonth(time) : dayOfMonth}
            </AppText>
          </Touchable>
        )
      })}
    </ScrollView>
  )
}

const useStyles = createStyleHook(colors => ({
  day: { alignItems: 'center', borderRadius: CORNER_RADIUS, paddingHorizontal: 6, paddingVertical: 5 },
  // By default a scroll view takes the spare height of a tall screen.
  scrollView: { flexGrow: 0 },
  selectedDay: { backgroundColor: colors.text },
  strip: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md }
}))
