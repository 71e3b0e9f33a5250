import type { Advisory } from '../advisories/advisory'
import { isAdvisoryActive } from '../advisories/validity'
import { isDataTooOld } from '../time/dataAge'
import { HOUR_MS } from '../time/durations'
import { toEpochMs } from '../time/ist'
import type { Forecast } from '../weather/forecast'
import { listRemainingHours } from '../weather/forecastHours'
import { findWeatherHazard, LOOKAHEAD_HOUR_COUNT, type WeatherHazard } from './weatherHazards'

/** `updatedAt` is the time of the older of the forecast and the advisories. */
export type SafetyStatus =
  | { kind: 'warning' | 'highBloom'; advisory: Advisory }
  | WeatherHazard
  | { kind: 'tooOld' | 'wavesMissing' | 'noWarnings'; updatedAt: number }
  | { kind: 'noData' | 'clockWrong' }

type SafetyInput = {
  forecast: Forecast | null
  advisories: readonly Advisory[]
  /** `null` when the advisories were never downloaded. */
  advisoriesReceivedAt: number | null
  isClockWrong: boolean
}

/** Returns an active warning, or else the next one that starts within 24 hours. */
export function findWarning(advisories: readonly Advisory[], currentTime: number): Advisory | undefined {
  const latestStartTime = currentTime + LOOKAHEAD_HOUR_COUNT * HOUR_MS
  const warnings = advisories
    .filter(({ type, status }) => type === 'warning' && status === 'published')
    .filter(({ validFrom, validTo }) => toEpochMs(validFrom) <= latestStartTime && toEpochMs(validTo) >= currentTime)
    .sort((first, second) => toEpochMs(first.validFrom) - toEpochMs(second.validFrom))

  // Of several active warnings, the one that started last is the most recent bulletin.
  return warnings.findLast(warning => isAdvisoryActive(warning, currentTime)) ?? warnings[0]
}

function findHighBloom(advisories: readonly Advisory[], currentTime: number): Advisory | undefined {
  return advisories.find(
    advisory =>
      advisory.type === 'bloom' && advisory.bloomSeverity === 'high' && isAdvisoryActive(advisory, currentTime)
  )
}

/** A known hazard is reported from data of any age. `noWarnings` requires recent, complete data and a correct clock. */
export function assessSafety(
  { forecast, advisories, advisoriesReceivedAt, isClockWrong }: SafetyInput,
  currentTime: number
): SafetyStatus {
  // fetchedAt is the server's time, so a clock that is behind it cannot move a hazard beyond the lookahead.
  const assessmentTime = Math.max(currentTime, toEpochMs(forecast?.fetchedAt ?? 0))
  const warning = findWarning(advisories, assessmentTime)
  if (warning) return { kind: 'warning', advisory: warning }

  const remainingHours = listRemainingHours(forecast?.series.hourly ?? [], assessmentTime)
  const weatherHazard = findWeatherHazard(remainingHours)
  if (weatherHazard) return weatherHazard

  const highBloom = findHighBloom(advisories, assessmentTime)
  if (highBloom) return { kind: 'highBloom', advisory: highBloom }

  if (isClockWrong) return { kind: 'clockWrong' }
  if (!forecast || advisoriesReceivedAt === null) return { kind: 'noData' }

  const updateTimes = [toEpochMs(forecast.fetchedAt), advisoriesReceivedAt]
  const updatedAt = Math.min(...updateTimes)
  const upcomingHours = remainingHours.slice(0, LOOKAHEAD_HOUR_COUNT)
  const isTooOld = updateTimes.some(time => isDataTooOld(time, currentTime))
  if (isTooOld || upcomingHours.length < LOOKAHEAD_HOUR_COUNT) return { kind: 'tooOld', updatedAt }
  if (upcomingHours.some(hour => hour.windSpeedMps === null)) return { kind: 'noData' }

  return { kind: upcomingHours.some(hour => hour.waveHeightM === null) ? 'wavesMissing' : 'noWarnings', updatedAt }
}
