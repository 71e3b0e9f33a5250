import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { convertSpeed } from '@chakara/domain/numbers/units'
import { toIsoString } from '@chakara/domain/time/ist'
import type { HourlyForecast, WeatherSymbol } from '@chakara/domain/weather/forecast'
import { isStrongWind } from '@chakara/domain/weather/thresholds'

import type { HourValues } from './openMeteoResponse'

// A request with more than 10 variables counts as more than one call of the quota.
export const WEATHER_VARIABLES = [
  'wind_speed_10m',
  'wind_direction_10m',
  'wind_gusts_10m',
  'precipitation',
  'pressure_msl',
  'weather_code',
  'temperature_2m'
] as const

export const MARINE_VARIABLES = [
  'wave_height',
  'wave_period',
  'wave_direction',
  'swell_wave_height',
  'sea_surface_temperature',
  'ocean_current_velocity',
  'ocean_current_direction'
] as const

type WeatherValues = HourValues<(typeof WEATHER_VARIABLES)[number]>
type MarineValues = HourValues<(typeof MARINE_VARIABLES)[number]>

/**
 * Ranges of WMO code table 4677, so that a code that Open-Meteo adds to a group gets the symbol of that group. The first
 * match applies. Snow has no symbol of its own and counts as rain.
 */
const WEATHER_CODE_RANGES: { minCode: number; maxCode: number; symbol: WeatherSymbol }[] = [
  { minCode: 0, maxCode: 1, symbol: 'clear' },
  { minCode: 2, maxCode: 2, symbol: 'partly_cloudy' },
  { minCode: 3, maxCode: 3, symbol: 'cloudy' },
  { minCode: 40, maxCode: 49, symbol: 'fog' },
  { minCode: 50, maxCode: 59, symbol: 'drizzle' },
  { minCode: 64, maxCode: 65, symbol: 'heavy_rain' },
  { minCode: 82, maxCode: 82, symbol: 'heavy_rain' },
  { minCode: 60, maxCode: 94, symbol: 'rain' },
  { minCode: 95, maxCode: 99, symbol: 'thunderstorm' }
]

function findSymbol(weatherCode: number | undefined): WeatherSymbol | null {
  if (weatherCode === undefined) return null

  return WEATHER_CODE_RANGES.find(range => weatherCode >= range.minCode && weatherCode <= range.maxCode)?.symbol ?? null
}

function roundValue(value: number | undefined, decimalCount: number): number | null {
  return value === undefined ? null : roundToDecimals(value, decimalCount)
}

/** Rounds down where rounding to the nearest value would cross the strong-wind threshold. */
function roundWindSpeed(speedMps: number | undefined, decimalCount: number): number | null {
  if (speedMps === undefined || speedMps < 0) return null

  const nearestMps = roundToDecimals(speedMps, decimalCount)
  const crossesThreshold = isStrongWind(nearestMps) && !isStrongWind(speedMps)

  return crossesThreshold ? roundToDecimals(nearestMps - 10 ** -decimalCount, decimalCount) : nearestMps
}

/** Rounds each value to the precision that is displayed: further digits are noise, which gzip cannot compress. */
export function buildHourlyForecast(time: number, weather: WeatherValues, marine: MarineValues = {}): HourlyForecast {
  // Near land, the wave model reports missing data as a zero height with a zero period.
  const waves = marine.wave_height === 0 && !marine.wave_period ? {} : marine
  const currentSpeedKn = marine.ocean_current_velocity && convertSpeed(marine.ocean_current_velocity, 'nm')

  return {
    time: toIsoString(time),
    windSpeedMps: roundWindSpeed(weather.wind_speed_10m, 2),
    windDirDeg: roundValue(weather.wind_direction_10m, 0),
    gustSpeedMps: roundWindSpeed(weather.wind_gusts_10m, 1),
    precipitationMm: roundValue(weather.precipitation, 1),
    symbol: findSymbol(weather.weather_code),
    pressureHpa: roundValue(weather.pressure_msl, 0),
    temperatureC: roundValue(weather.temperature_2m, 0),
    waveHeightM: roundValue(waves.wave_height, 1),
    swellHeightM: roundValue(waves.swell_wave_height, 1),
    wavePeriodS: roundValue(waves.wave_period, 0),
    waveDirDeg: roundValue(waves.wave_direction, 0),
    seaTemperatureC: roundValue(marine.sea_surface_temperature, 1),
    currentSpeedKn: roundValue(currentSpeedKn, 1),
    currentDirDeg: roundValue(marine.ocean_current_direction, 0)
  }
}
