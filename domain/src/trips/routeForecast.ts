import { calculateDistanceKm } from '../geo/greatCircle'
import type { Position } from '../geo/position'
import { isPlannedPeriodValid, type Trip } from '../records/trip'
import { HOUR_MS } from '../time/durations'
import { countIstDaysBetween, toEpochMs } from '../time/ist'
import { type Forecast, FORECAST_DAY_COUNT, type HourlyForecast } from '../weather/forecast'
import { MIN_SAMPLE_SPACING_KM } from './routeSampling'

export type PlannedTimes = Pick<Trip, 'plannedStart' | 'plannedEnd'>
export type RoutePlan = PlannedTimes & { waypoints: readonly Position[] }

/** `forecast` is the best stored one for `cell`, and can belong to another cell. */
export type CellForecast = { cell: Position; forecast: Forecast | null }

/** `time` is the first hour at which `value` occurs. */
export type ForecastMaximum = { value: number; time: string }

export type RouteForecast = {
  windSpeedMps: ForecastMaximum | null
  gustSpeedMps: ForecastMaximum | null
  waveHeightM: ForecastMaximum | null
  hasThunderstorm: boolean
  /** Some cell has no hour in the period. */
  isRouteIncomplete: boolean
  /** Some hour has no value. */
  isWindIncomplete: boolean
  areWavesIncomplete: boolean
  /** The last hour of the forecast that ends first, when that is before `plannedEnd`. */
  coverageEnd: number | null
  /** The largest distance from a cell to its forecast, when that exceeds the sample spacing. */
  offsetKm: number | null
  /** Of the oldest forecast. */
  fetchedAt: number
  source: string
}

export type ForecastAvailability = 'available' | 'period_reversed' | 'period_ended' | 'beyond_range'

export function getForecastAvailability(times: PlannedTimes, currentTime: number): ForecastAvailability {
  if (toEpochMs(times.plannedEnd) <= currentTime) return 'period_ended'
  if (!isPlannedPeriodValid(times)) return 'period_reversed'

  return countIstDaysBetween(currentTime, times.plannedStart) < FORECAST_DAY_COUNT ? 'available' : 'beyond_range'
}

/** Includes the hours on either side of the period, so that a trip between two whole hours has values. */
function listPeriodHours({ series }: Forecast, startTime: number, endTime: number): HourlyForecast[] {
  return series.hourly.filter(hour => {
    const time = toEpochMs(hour.time)

    return time > startTime - HOUR_MS && time < endTime + HOUR_MS
  })
}

function findMaximum(
  hours: readonly HourlyForecast[],
  field: 'windSpeedMps' | 'gustSpeedMps' | 'waveHeightM'
): ForecastMaximum | null {
  let maximum: ForecastMaximum | null = null
  for (const { [field]: value, time } of hours) {
    if (value === null) continue
    if (!maximum || value > maximum.value || (value === maximum.value && time < maximum.time)) maximum = { value, time }
  }

  return maximum
}

/**
 * Returns the worst conditions in any cell from `plannedStart`, or from `currentTime` when that is later, until
 * `plannedEnd`. Returns `null` when no forecast has an hour in that period.
 */
export function summarizeRouteForecast(
  cellForecasts: readonly CellForecast[],
  times: PlannedTimes,
  currentTime: number
): RouteForecast | null {
  const startTime = Math.max(toEpochMs(times.plannedStart), currentTime)
  const endTime = toEpochMs(times.plannedEnd)
  const samples = cellForecasts
    .flatMap(({ cell, forecast }) =>
      forecast ? { cell, forecast, hours: listPeriodHours(forecast, startTime, endTime) } : []
    )
    .filter(sample => sample.hours.length > 0)
  if (samples.length === 0) return null

  const hours = samples.flatMap(sample => sample.hours)
  const coverageEnd = Math.min(...samples.map(sample => toEpochMs(sample.hours.at(-1)!.time)))
  const offsetKm = Math.max(...samples.map(({ cell, forecast }) => calculateDistanceKm(cell, forecast)))

  return {
    windSpeedMps: findMaximum(hours, 'windSpeedMps'),
    gustSpeedMps: findMaximum(hours, 'gustSpeedMps'),
    waveHeightM: findMaximum(hours, 'waveHeightM'),
    hasThunderstorm: hours.some(hour => hour.symbol === 'thunderstorm'),
    isRouteIncomplete: samples.length < cellForecasts.length,
    isWindIncomplete: hours.some(hour => hour.windSpeedMps === null),
    areWavesIncomplete: hours.some(hour => hour.waveHeightM === null),
    coverageEnd: coverageEnd < endTime ? coverageEnd : null,
    offsetKm: offsetKm > MIN_SAMPLE_SPACING_KM ? offsetKm : null,
    fetchedAt: Math.min(...samples.map(({ forecast }) => toEpochMs(forecast.fetchedAt))),
    source: samples[0]!.forecast.source
  }
}
