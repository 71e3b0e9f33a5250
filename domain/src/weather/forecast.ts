import type { Position } from '../geo/position'

/** The number of whole IST days that a forecast covers, starting with the day of `fetchedAt`. */
export const FORECAST_DAY_COUNT = 7

/** Ordered from least to most severe. */
export const WEATHER_SYMBOLS = [
  'clear',
  'partly_cloudy',
  'cloudy',
  'fog',
  'drizzle',
  'rain',
  'heavy_rain',
  'thunderstorm'
] as const
export type WeatherSymbol = (typeof WEATHER_SYMBOLS)[number]

/** A value that the provider does not supply is `null`, never 0. */
export type WeatherConditions = {
  windSpeedMps: number | null
  /** The direction from which the wind blows. */
  windDirDeg: number | null
  gustSpeedMps: number | null
  precipitationMm: number | null
  pressureHpa: number | null
  symbol: WeatherSymbol | null
  waveHeightM: number | null
}

/** `gustSpeedMps` and `precipitationMm` describe the hour before `time`. */
export type HourlyForecast = WeatherConditions & {
  time: string
  temperatureC: number | null
  wavePeriodS: number | null
  /** The direction from which the waves come. */
  waveDirDeg: number | null
  swellHeightM: number | null
  seaTemperatureC: number | null
  currentSpeedKn: number | null
  /** The direction towards which the water moves. */
  currentDirDeg: number | null
}

/** The worst conditions of one IST day. `date` is YYYY-MM-DD. */
export type DailyForecast = WeatherConditions & { date: string }

/** The response of `GET /weather`. */
export type Forecast = Position & {
  /** The name to credit on screen, such as "Open-Meteo.com". */
  source: string
  fetchedAt: string
  expiresAt: string
  series: { hourly: HourlyForecast[]; daily: DailyForecast[] }
}
