import { calculateSunTimes } from '@chakara/domain/astronomy/sun'
import type { TideEvent, TideStation } from '@chakara/domain/tides/tide'
import { calculateTideState } from '@chakara/domain/tides/tideCurve'
import { buildTideDay, listTideDates } from '@chakara/domain/tides/tideDays'
import { getIstDate, toEpochMs } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DayStrip } from './DayStrip'
import { SunAndMoon } from './SunAndMoon'
import { TideChart } from './TideChart'
import { TideEventRow } from './TideEventRow'
import { TideHeadline } from './TideHeadline'

type TideTableProps = { station: TideStation; events: TideEvent[]; currentTime: number }

export function TideTable({ station, events, currentTime }: TideTableProps): ReactNode {
  const { t } = useTranslation()
  const today = getIstDate(currentTime)
  const [selectedDate, setSelectedDate] = useState(today)
  const dates = listTideDates(events, today)
  // The selected date leaves the strip at midnight, and when another station has a shorter table.
  const date = dates.includes(selectedDate) ? selectedDate : today
  const day = buildTideDay(events, date)
  const state = date === today ? calculateTideState(events, currentTime) : null
  const sunTimes = calculateSunTimes(date, station)
  const { source, datum } = day.events[0] ?? station

  return (
    <>
      <DayStrip dates={dates} selectedDate={date} onSelect={setSelectedDate} />
      <TideHeadline day={day} state={state} currentTime={currentTime} />
      {day.curve.length > 0 && <TideChart day={day} state={state} sunTimes={sunTimes} currentTime={currentTime} />}
      {day.hasGap && (
        <Notice
          tone="neutral"
          icon={CircleDashed}
          message={t(day.events.length > 0 ? 'tides.gap' : 'tides.noEvents')}
          isFullWidth
        />
      )}
      {day.events.map(event => (
        <TideEventRow key={event.time} event={event} isPast={toEpochMs(event.time) <= currentTime} />
      ))}
      <SunAndMoon date={date} sunTimes={sunTimes} />
      <AppText variant="caption" color="textMuted" style={styles.credit}>
        {t(`tides.credit.${datum}`, { source })}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  credit: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg }
})
