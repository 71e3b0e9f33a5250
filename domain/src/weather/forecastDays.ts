import { HOUR_MS } from '../time/durations'
import { getIstDayEnd, getIstDayStart, toEpochMs } from '../time/ist'
import { buildDailyForecasts } from './dailyForecast'
import type { DailyForecast, HourlyForecast } from './forecast'
import { listRemainingHours } from './forecastHours'

export type ForecastDay = DailyForecast & {
  hours: HourlyForecast[]
  /** The remaining hours of the day that the worst values do not cover. */
  missingHourCount: number
}

/** Returns the worst conditions of each IST day. Today covers only its remaining hours. */
export function listRemainingDays(hourly: readonly HourlyForecast[], currentTime: number): ForecastDay[] {
  const remainingHours = listRemainingHours(hourly, currentTime)

  return buildDailyForecasts(remainingHours).map(day => {
    const startTime = getIstDayStart(day.date)
    const endTime = getIstDayEnd(day.date)
    const hours = remainingHours.filter(hour => toEpochMs(hour.time) >= startTime && toEpochMs(hour.time) <= endTime)
    const expectedHourCount = Math.ceil((endTime - Math.max(startTime, currentTime)) / HOUR_MS)
    // A day without any wave height shows a dash, which cannot be mistaken for a calm sea.
    const coveredHours = hours.filter(
      hour => hour.windSpeedMps !== null && (hour.waveHeightM !== null || day.waveHeightM === null)
    )

    return { ...day, hours, missingHourCount: Math.max(0, expectedHourCount - coveredHours.length) }
  })
}
