import { HOUR_MS } from '@chakara/domain/time/durations'
import { addDays, type Clock, getIstDate, getIstDayEnd, getIstDayStart, toIsoString } from '@chakara/domain/time/ist'
import { FORECAST_DAY_COUNT } from '@chakara/domain/weather/forecast'
import type { Logger } from 'pino'

import { FORECAST_LIFETIME_MS } from './forecastCache'
import { type ForecastProvider, ForecastProviderError } from './ForecastProvider'
import { createEndpointFetcher } from './openMeteoEndpoint'
import { buildHourlyForecast, MARINE_VARIABLES, WEATHER_VARIABLES } from './openMeteoHour'

type OpenMeteoOptions = {
  weatherApiUrl: string
  marineApiUrl: string
  apiKey?: string
  getCurrentTime: Clock
  logger: Logger
}

function formatUtcHour(epochHour: number): string {
  return toIsoString(epochHour * HOUR_MS).slice(0, 'YYYY-MM-DDTHH:mm'.length)
}

/**
 * Selects whole IST days. A forecast fetched in the last hour of a day is still served after midnight, so it includes
 * one more day. The times are UTC because Open-Meteo labels hours 30 minutes early for `timezone=Asia/Kolkata`.
 */
function buildTimeParameters(currentTime: number): Record<string, string> {
  const lastDate = addDays(getIstDate(currentTime + FORECAST_LIFETIME_MS), FORECAST_DAY_COUNT - 1)

  return {
    timezone: 'GMT',
    start_hour: formatUtcHour(Math.ceil(getIstDayStart(getIstDate(currentTime)) / HOUR_MS)),
    end_hour: formatUtcHour(Math.floor(getIstDayEnd(lastDate) / HOUR_MS))
  }
}

export function createOpenMeteoProvider(options: OpenMeteoOptions): ForecastProvider {
  const { weatherApiUrl, marineApiUrl, apiKey, getCurrentTime, logger } = options
  const fetchWeather = createEndpointFetcher(weatherApiUrl, getCurrentTime)
  const fetchMarine = createEndpointFetcher(marineApiUrl, getCurrentTime)

  return {
    async fetchForecast({ lat, lon }) {
      const parameters = {
        latitude: String(lat),
        longitude: String(lon),
        // The default of the forecast API is the nearest land cell, where the wind is weaker.
        cell_selection: 'sea',
        wind_speed_unit: 'ms',
        ...buildTimeParameters(getCurrentTime()),
        ...(apiKey && { apikey: apiKey })
      }
      const [weather, marine] = await Promise.all([
        fetchWeather({ ...parameters, hourly: WEATHER_VARIABLES.join() }),
        fetchMarine({ ...parameters, hourly: MARINE_VARIABLES.join() }).catch((error: unknown) => {
          logger.warn({ err: error }, 'Marine forecast request failed')

          return null
        })
      ])

      const hourly = [...weather.valuesByTime].map(([time, weatherValues]) =>
        buildHourlyForecast(time, weatherValues, marine?.valuesByTime.get(time))
      )
      if (hourly.every(hour => hour.windSpeedMps === null)) {
        throw new ForecastProviderError('Forecast response has no wind_speed_10m value in a known unit')
      }

      return { source: 'Open-Meteo.com', hourly, expiresAt: weather.expiresAt, isPartial: marine === null }
    }
  }
}
