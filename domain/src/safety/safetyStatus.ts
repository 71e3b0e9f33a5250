import type { Advisory } from '../advisories/advisory'
import { isAdvisoryActive } from '../advisories/validity'
import { DAY_MS, HOUR_MS } from '../time/durations'
import { toEpochMs } from '../time/ist'
import type { Forecast } from '../weather/forecast'
import { listRemainingHours } from '../weather/forecastHours'
import { findWeatherHazard, LOOKAHEAD_HOUR_COUNT, type WeatherHazard } from './weatherHazards'

export const MAX_SAFETY_DATA_AGE_MS = DAY_MS

/** `updatedAt` is the time of the older of the forecast and the advisories. */
export type SafetyStatus =
  | { kind: 'warning' | 'highBloom'; advisory: Advisory }
  | WeatherHazard
  | { kind: 'tooOld' | 'wavesMissing' | 'noWarnings'; updatedAt: number }
  | { kind: 'noData' }

export type SafetyInput = {
  forecast: Forecast | null
  advisories: readonly Advisory[]
  /** `null` when the advisories were never downloaded. */
  advisoriesReceivedAt: number | null
}

/** Returns an active warning, or else the next one that starts within 24 hours. */
function findWarning(advisories: readonly Advisory[], currentTime: number): Advisory | undefined {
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

/** A known hazard is reported from data of any age. `noWarnings` requires recent and complete data. */
export function assessSafety(
  { forecast, advisories, advisoriesReceivedAt }: SafetyInput,
  currentTime: number
): SafetyStatus {
  const warning = findWarning(advisories, currentTime)
  if (warning) return { kind: 'warning', advisory: warning }

  const remainingHours = listRemainingHours(forecast?.series.hourly ?? [], currentTime)
  const weatherHazard = findWeatherHazard(remainingHours)
  if (weatherHazard) return weatherHazard

  const highBloom = findHighBloom(advisories, currentTime)
  if (highBloom) return { kind: 'highBloom', advisory: highBloom }

  if (!forecast || advisoriesReceivedAt === null) return { kind: 'noData' }

  const updatedAt = Math.min(toEpochMs(forecast.fetchedAt), advisoriesReceivedAt)
  const upcomingHours = remainingHours.slice(0, LOOKAHEAD_HOUR_COUNT)
  const isTooOld = currentTime - updatedAt > MAX_SAFETY_DATA_AGE_MS || upcomingHours.length < LOOKAHEAD_HOUR_COUNT
  if (isTooOld) return { kind: 'tooOld', updatedAt }
  if (upcomingHours.some(hour => hour.windSpeedMps === null)) return { kind: 'noData' }

  return { kind: upcomingHours.some(hour => hour.waveHeightM === null) ? 'wavesMissing' : 'noWarnings', updatedAt }
}
