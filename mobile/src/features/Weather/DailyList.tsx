import { type ForecastDay, listRemainingDays } from '@chakara/domain/weather/forecastDays'
import { type ReactElement, type ReactNode } from 'react'

import { DayRow } from './DayRow'
import { ForecastList, type PeriodListProps } from './ForecastList'
import { HourHeading } from './HourHeading'
import { buildHourItems, type HourItem } from './hourItems'
import { HourRow } from './HourRow'
import { useExpandableList } from './useExpandableList'
import { calculateScaleMaxMps } from './windScale'

type DailyItem = HourItem | { type: 'day'; key: string; day: ForecastDay }

export function DailyList({ forecast, currentTime, refresh, children }: PeriodListProps): ReactNode {
  const { listRef, expandedKeys, toggleItem } = useExpandableList<DailyItem>()
  const days = listRemainingDays(forecast.series.hourly, currentTime)
  const scaleMaxMps = calculateScaleMaxMps(days)
  const items = days.flatMap((day): DailyItem[] => [
    { type: 'day', key: day.date, day },
    ...(expandedKeys.includes(day.date) ? buildHourItems(day.hours) : [])
  ])

  function renderItem(item: DailyItem, index: number): ReactElement {
    const rowProps = {
      position: forecast,
      isExpanded: expandedKeys.includes(item.key),
      onPress: () => toggleItem(item, index)
    }
    if (item.type === 'day') {
      return <DayRow {...rowProps} day={item.day} currentTime={currentTime} scaleMaxMps={scaleMaxMps} />
    }

    return item.type === 'heading' ? (
      <HourHeading time={item.hour.time} currentTime={currentTime} />
    ) : (
      <HourRow {...rowProps} hour={item.hour} />
    )
  }

  return (
    <ForecastList ref={listRef} items={items} renderItem={renderItem} refresh={refresh}>
      {children}
    </ForecastList>
  )
}
