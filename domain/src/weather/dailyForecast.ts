import { roundToDecimals } from '../numbers/rounding'
import { getIstDate } from '../time/ist'
import { type DailyForecast, type HourlyForecast, WEATHER_SYMBOLS, type WeatherSymbol } from './forecast'

/** Returns `null` when every value is `null`. */
function aggregateValues(values: (number | null)[], aggregate: (...numbers: number[]) => number): number | null {
  const numbers = values.filter(value => value !== null)

  return numbers.length > 0 ? aggregate(...numbers) : null
}

function sumPrecipitation(...amountsMm: number[]): number {
  const totalMm = amountsMm.reduce((sum, amountMm) => sum + amountMm, 0)

  return roundToDecimals(totalMm, 1)
}

function findMostSevereSymbol(hours: readonly HourlyForecast[]): WeatherSymbol | null {
  return WEATHER_SYMBOLS.filter(symbol => hours.some(hour => hour.symbol === symbol)).pop() ?? null
}

function buildDailyForecast(date: string, hours: readonly HourlyForecast[]): DailyForecast {
  const listValues = (field: Exclude<keyof DailyForecast, 'date' | 'symbol'>): (number | null)[] =>
    hours.map(hour => hour[field])
  const windSpeedMps = aggregateValues(listValues('windSpeedMps'), Math.max)
  const windiestHour = hours.find(hour => windSpeedMps !== null && hour.windSpeedMps === windSpeedMps)

  return {
    date,
    windSpeedMps,
    windDirDeg: windiestHour?.windDirDeg ?? null,
    gustSpeedMps: aggregateValues(listValues('gustSpeedMps'), Math.max),
    precipitationMm: aggregateValues(listValues('precipitationMm'), sumPrecipitation),
    pressureHpa: aggregateValues(listValues('pressureHpa'), Math.min),
    symbol: findMostSevereSymbol(hours),
    waveHeightM: aggregateValues(listValues('waveHeightM'), Math.max)
  }
}

/**
 * Returns one row per IST day of `hourly`, in the same order: the wind of the windiest hour, the maximum gust and wave
 * height, the minimum pressure, the total precipitation and the most severe symbol.
 */
export function buildDailyForecasts(hourly: readonly HourlyForecast[]): DailyForecast[] {
  const hoursByDate = new Map<string, HourlyForecast[]>()
  for (const hour of hourly) {
    const date = getIstDate(hour.time)
    const hours = hoursByDate.get(date) ?? []
    hours.push(hour)
    hoursByDate.set(date, hours)
  }

  return [...hoursByDate].map(([date, hours]) => buildDailyForecast(date, hours))
}
