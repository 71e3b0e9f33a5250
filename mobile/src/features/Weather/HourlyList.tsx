import { listRemainingHours } from '@chakara/domain/weather/forecastHours'
import { Notice } from '@components/States/Notice'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ForecastList, type PeriodListProps } from './ForecastList'
import { HourHeading } from './HourHeading'
import { buildHourItems, type HourItem } from './hourItems'
import { HourRow } from './HourRow'
import { useExpandableList } from './useExpandableList'
import { LISTED_HOUR_COUNT, WindChart } from './WindChart'

export function HourlyList({ forecast, currentTime, refresh, children }: PeriodListProps): ReactNode {
  const { t } = useTranslation()
  const [selectedTime, setSelectedTime] = useState<string | null>(null)
  const hours = listRemainingHours(forecast.series.hourly, currentTime).slice(0, LISTED_HOUR_COUNT)
  const items = buildHourItems(hours)
  const { listRef, expandedKeys, toggleItem } = useExpandableList<HourItem>()

  function scrollToHour(time: string): void {
    setSelectedTime(time)
    const stickyHeadingHeight = listRef.current?.getLayout(0)?.height ?? 0
    const index = items.findIndex(item => item.key === time)
    void listRef.current?.scrollToIndex({ index, viewOffset: -stickyHeadingHeight, animated: true })
  }

  function renderItem(item: HourItem, index: number): ReactElement {
    const { type, key, hour } = item
    if (type === 'heading') return <HourHeading time={hour.time} currentTime={currentTime} />

    return (
      <HourRow
        hour={hour}
        position={forecast}
        isExpanded={expandedKeys.includes(key)}
        isSelected={key === selectedTime}
        onPress={() => toggleItem(item, index)}
      />
    )
  }

  const endNotice = <Notice tone="neutral" icon={CalendarX} message={t('weather.lastHour')} isFullWidth />

  return (
    <ForecastList
      ref={listRef}
      items={items}
      renderItem={renderItem}
      stickyIndices={items.flatMap((item, index) => (item.type === 'heading' ? index : []))}
      footer={hours.length < LISTED_HOUR_COUNT ? endNotice : undefined}
      refresh={refresh}
    >
      {children}
      <WindChart hours={hours} selectedTime={selectedTime} onSelect={scrollToHour} />
    </ForecastList>
  )
}
