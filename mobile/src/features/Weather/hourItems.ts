import { getIstDate } from '@chakara/domain/time/ist'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'

/** The `hour` of a heading is the first one below it. */
export type HourItem = { type: 'heading' | 'hour'; key: string; hour: HourlyForecast }

/** Returns the list items for `hours`, with a heading before each IST day. */
export function buildHourItems(hours: readonly HourlyForecast[]): HourItem[] {
  const dates = hours.map(hour => getIstDate(hour.time))

  return hours.flatMap((hour, index): HourItem[] => {
    const hourItem: HourItem = { type: 'hour', key: hour.time, hour }

    return dates[index] === dates[index - 1]
      ? [hourItem]
      : [{ type: 'heading', key: `heading:${dates[index]}`, hour }, hourItem]
  })
}
