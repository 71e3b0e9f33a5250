import { HOUR_MS } from '../time/durations'
import { toEpochMs } from '../time/ist'
import type { HourlyForecast } from './forecast'

/**
 * Returns the rows from the one nearest to `currentTime`, and none after the last hour. Rows fall at half past in IST,
 * so each stands for the clock hour around it: the row of 00:30 is current from 00:00 to 00:59.
 */
export function listRemainingHours(hourly: readonly HourlyForecast[], currentTime: number): HourlyForecast[] {
  return hourly.filter(hour => toEpochMs(hour.time) + HOUR_MS / 2 > currentTime)
}
