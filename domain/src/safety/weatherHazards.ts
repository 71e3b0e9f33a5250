import { toEpochMs } from '../time/ist'
import type { HourlyForecast } from '../weather/forecast'
import { classifyWaves, isStrongWind } from '../weather/thresholds'

export const LOOKAHEAD_HOUR_COUNT = 24

type WeatherHazardKind = 'highWaves' | 'strongWind' | 'roughSea' | 'thunderstorm'

export type WeatherHazard = {
  kind: WeatherHazardKind
  /** `null` when the current hour is affected. */
  startTime: number | null
  /** The first unaffected hour after the hazard, or `null` when it lasts to the end of the forecast. */
  endTime: number | null
  /** Each maximum is 0 when the forecast lacks that value. */
  maxWindSpeedMps: number
  maxGustSpeedMps: number
  maxWaveHeightM: number
}

type HazardRule = { kind: WeatherHazardKind; isAffected: (hour: HourlyForecast) => boolean }

const HAZARD_RULES: HazardRule[] = [
  { kind: 'highWaves', isAffected: hour => classifyWaves(hour.waveHeightM) === 'highWaves' },
  { kind: 'strongWind', isAffected: hour => isStrongWind(hour.windSpeedMps) },
  { kind: 'roughSea', isAffected: hour => classifyWaves(hour.waveHeightM) !== null },
  { kind: 'thunderstorm', isAffected: hour => hour.symbol === 'thunderstorm' }
]

function findHazard(hours: readonly HourlyForecast[], { kind, isAffected }: HazardRule): WeatherHazard | null {
  const upcomingHours = hours.slice(0, LOOKAHEAD_HOUR_COUNT + 1)
  const firstIndex = upcomingHours.findIndex(isAffected)
  const firstHour = hours[firstIndex]
  if (!firstHour) return null

  // A hazard that continues past the lookahead is reported with its real end and its real peak.
  const lastUpcomingIndex = upcomingHours.findLastIndex(isAffected)
  const endIndex = hours.findIndex((hour, index) => index > lastUpcomingIndex && !isAffected(hour))
  const endHour = hours[endIndex]
  const period = hours.slice(firstIndex, endHour ? endIndex : undefined)

  return {
    kind,
    startTime: firstIndex === 0 ? null : toEpochMs(firstHour.time),
    endTime: endHour ? toEpochMs(endHour.time) : null,
    maxWindSpeedMps: Math.max(...period.map(hour => hour.windSpeedMps ?? 0)),
    maxGustSpeedMps: Math.max(...period.map(hour => hour.gustSpeedMps ?? 0)),
    maxWaveHeightM: Math.max(...period.map(hour => hour.waveHeightM ?? 0))
  }
}

/**
 * Returns the most severe hazard of the next 24 hours. `remainingHours` starts with the current hour. The kinds other
 * than `highWaves` are equally severe, so the earliest of them wins: wind tonight must not hide a thunderstorm now.
 */
export function findWeatherHazard(remainingHours: readonly HourlyForecast[]): WeatherHazard | null {
  const hazards = HAZARD_RULES.flatMap(rule => findHazard(remainingHours, rule) ?? [])
  hazards.sort((first, second) => (first.startTime ?? 0) - (second.startTime ?? 0))

  return hazards.find(hazard => hazard.kind === 'highWaves') ?? hazards[0] ?? null
}
