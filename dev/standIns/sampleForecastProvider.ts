import type { Position } from '@chakara/domain/geo/position'
import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { HOUR_MS } from '@chakara/domain/time/durations'
import { type Clock, getIstDate, getIstDayStart, toIsoString } from '@chakara/domain/time/ist'
import { FORECAST_DAY_COUNT, type HourlyForecast, type WeatherSymbol } from '@chakara/domain/weather/forecast'
import type { ForecastProvider } from '@chakara/server/weather/ForecastProvider'

// Offsets count from the first whole UTC hour at or after the fetch.
const SQUALL_OFFSET_HOURS = 12.4
const THUNDERSTORM_OFFSET_HOURS = 13
const WINDY_DAY_OFFSET_HOURS = 5 * 24 + 2

/** A Gaussian curve that is 1 at `distanceHours` 0 and 1/e at `widthHours`. */
function calculateGaussian(distanceHours: number, widthHours: number): number {
  return Math.exp(-((distanceHours / widthHours) ** 2))
}

function selectSymbol(precipitationMm: number, cloudFraction: number): WeatherSymbol {
  if (precipitationMm >= 0.5) return 'rain'
  if (precipitationMm > 0) return 'drizzle'
  if (cloudFraction >= 0.7) return 'cloudy'

  return cloudFraction >= 0.35 ? 'partly_cloudy' : 'clear'
}

/** `epochHour` and `fetchHour` are hours since the Unix epoch. */
function buildSampleHour({ lat, lon }: Position, epochHour: number, fetchHour: number): HourlyForecast {
  const calculateSine = (periodHours: number): number => Math.sin((2 * Math.PI * epochHour) / periodHours + lat + lon)
  // The maximum is at 09:00 UTC, in the Indian afternoon.
  const diurnalFactor = Math.cos((2 * Math.PI * (epochHour - 9)) / 24)
  const offsetHours = epochHour - fetchHour
  const squallWeight = calculateGaussian(offsetHours - SQUALL_OFFSET_HOURS, 4)
  const windyDayWeight = 0.92 * calculateGaussian(offsetHours - WINDY_DAY_OFFSET_HOURS, 10)
  const stormWeight = squallWeight + windyDayWeight
  const interpolateToStorm = (baseValue: number, stormValue: number): number =>
    baseValue + (stormValue - baseValue) * stormWeight

  const windSpeedMps = interpolateToStorm(5.9 + 0.8 * diurnalFactor + 0.5 * calculateSine(67), 12)
  const waveHeightM = interpolateToStorm(1 + 0.1 * diurnalFactor + 0.15 * calculateSine(67), 1.85)
  const precipitationMm = roundToDecimals(
    4.2 * calculateGaussian(offsetHours - THUNDERSTORM_OFFSET_HOURS, 0.9) +
      2.4 * calculateGaussian(offsetHours - WINDY_DAY_OFFSET_HOURS, 4),
    1
  )
  const cloudFraction = interpolateToStorm(0.3 + 0.25 * calculateSine(89), 1)

  return {
    time: toIsoString(epochHour * HOUR_MS),
    windSpeedMps: roundToDecimals(windSpeedMps, 1),
    windDirDeg: Math.round(interpolateToStorm(305 - 12 * diurnalFactor + 15 * calculateSine(101), 265)),
    gustSpeedMps: roundToDecimals(1.3 * windSpeedMps, 1),
    precipitationMm,
    pressureHpa: Math.round(interpolateToStorm(1010.5 + calculateSine(12), 1007)),
    symbol: offsetHours === THUNDERSTORM_OFFSET_HOURS ? 'thunderstorm' : selectSymbol(precipitationMm, cloudFraction),
    temperatureC: Math.round(interpolateToStorm(29.5 - 0.15 * lat + 1.5 * diurnalFactor, 26)),
    waveHeightM: roundToDecimals(waveHeightM, 1),
    wavePeriodS: Math.round(interpolateToStorm(9 + calculateSine(79), 6)),
    waveDirDeg: Math.round(interpolateToStorm(235 + 12 * calculateSine(113), 260)),
    swellHeightM: roundToDecimals(0.7 * waveHeightM, 1),
    seaTemperatureC: roundToDecimals(30 - 0.12 * lat + 0.3 * diurnalFactor, 1),
    currentSpeedKn: roundToDecimals(0.6 + 0.25 * calculateSine(12.42), 1),
    currentDirDeg: Math.round(160 + 20 * calculateSine(12.42))
  }
}

/**
 * Returns 7 IST days of hours, from 00:30 on the day of `fetchedAt`. At every position the wind is strong for 4 hours
 * from 11 hours after the fetch, with a thunderstorm in the third of them, and again 5 days after the fetch.
 */
export function buildSampleHourlyForecasts(position: Position, fetchedAt: number): HourlyForecast[] {
  const firstHour = Math.ceil(getIstDayStart(getIstDate(fetchedAt)) / HOUR_MS)
  const fetchHour = Math.ceil(fetchedAt / HOUR_MS)

  return Array.from({ length: FORECAST_DAY_COUNT * 24 }, (_, index) =>
    buildSampleHour(position, firstHour + index, fetchHour)
  )
}

export function createSampleForecastProvider(getCurrentTime: Clock): ForecastProvider {
  return {
    async fetchForecast(position) {
      const hourly = buildSampleHourlyForecasts(position, getCurrentTime())

      return { source: 'Sample data', hourly, expiresAt: null, isPartial: false }
    }
  }
}
