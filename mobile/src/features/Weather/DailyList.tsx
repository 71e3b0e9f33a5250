import { type ForecastDay, listRemainingDays } from '@chakara/domain/weather/forecastDays'
import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useRef } from 'react'

import { DayRow } from './DayRow'
import { ForecastList, type PeriodListProps } from './ForecastList'
import { HourHeading } from './HourHeading'
import { buildHourItems, type HourItem } from './hourItems'
import { HourRow } from './HourRow'
import { useExpandedKeys } from './useExpandedKeys'
import { calculateScaleMaxMps } from './windScale'

type DailyItem = HourItem | { type: 'day'; key: string; day: ForecastDay }

export function DailyList({ forecast, currentTime, refresh, children }: PeriodListProps): ReactNode {
  const listRef = useRef<FlashListRef<DailyItem>>(null)
  const { expandedKeys, toggleKey } = useExpandedKeys()
  const days = listRemainingDays(forecast.series.hourly, currentTime)
  const scaleMaxMps = calculateScaleMaxMps(days)
  const items = days.flatMap((day): DailyItem[] => [
    { type: 'day', key: day.date, day },
    ...(expandedKeys.includes(day.date) ? buildHourItems(day.hours) : [])
  ])

  function toggleDay(date: string): void {
    toggleKey(date)
    if (expandedKeys.includes(date)) return

    // The list can scroll only after it has laid out the new rows.
    const index = items.findIndex(item => item.key === date)
    requestAnimationFrame(() => listRef.current?.scrollToIndex({ index, animated: true }))
  }

  function renderItem(item: DailyItem): ReactElement {
    const rowProps = { position: forecast, isExpanded: expandedKeys.includes(item.key) }
    if (item.type === 'day') {
      return (
        <DayRow
          {...rowProps}
          day={item.day}
          currentTime={currentTime}
          scaleMaxMps={scaleMaxMps}
          onPress={() => toggleDay(item.key)}
        />
      )
    }

    return item.type === 'heading' ? (
      <HourHeading time={item.hour.time} currentTime={currentTime} />
    ) : (
      <HourRow {...rowProps} hour={item.hour} onPress={() => toggleKey(item.key)} />
    )
  }

  return (
    <ForecastList ref={listRef} items={items} renderItem={renderItem} refresh={refresh}>
      {children}
    </ForecastList>
  )
}
