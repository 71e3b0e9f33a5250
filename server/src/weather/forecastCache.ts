import { promisify } from 'node:util'
import { constants, gzip } from 'node:zlib'

import type { Position } from '@chakara/domain/geo/position'
import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { toIsoString } from '@chakara/domain/time/ist'
import { buildDailyForecasts } from '@chakara/domain/weather/dailyForecast'
import type { Forecast } from '@chakara/domain/weather/forecast'

import type { AppDependencies } from '../AppDependencies'
import { HttpError } from '../http/HttpError'
import { createRateLimit } from '../http/rateLimit'
import { ForecastProviderError, type ProviderForecast } from './ForecastProvider'
import { findCachedForecast, upsertCachedForecast } from './queries'

export const FORECAST_LIFETIME_MS = HOUR_MS
const PARTIAL_FORECAST_LIFETIME_MS = 5 * MINUTE_MS

// A phone requests about 7 cells an hour, and up to 20 more for a saved trip.
const MAX_MISSES_PER_HOUR = 60

const compressWithGzip = promisify(gzip)

type ForecastCache = {
  /** Returns the `Forecast` of `cell` as gzip-compressed JSON. A provider fetch counts against the limit of `userId`. */
  getGzipBody: (cell: Position, userId: string) => Promise<Buffer>
}

function calculateExpiryTime({ expiresAt, isPartial }: ProviderForecast, fetchedAt: number): number {
  const expiryTime = expiresAt !== null && expiresAt > fetchedAt ? expiresAt : fetchedAt + FORECAST_LIFETIME_MS

  return isPartial ? Math.min(expiryTime, fetchedAt + PARTIAL_FORECAST_LIFETIME_MS) : expiryTime
}

function buildForecast(cell: Position, providerForecast: ProviderForecast, fetchedAt: number): Forecast {
  const { source, hourly } = providerForecast

  return {
    ...cell,
    source,
    fetchedAt: toIsoString(fetchedAt),
    expiresAt: toIsoString(calculateExpiryTime(providerForecast, fetchedAt)),
    series: { hourly, daily: buildDailyForecasts(hourly) }
  }
}

export function createForecastCache({
  pool,
  forecastProvider,
  getCurrentTime,
  logger
}: AppDependencies): ForecastCache {
  const missLimit = createRateLimit(pool, {
    errorCode: 'too_many_forecasts',
    maxCount: MAX_MISSES_PER_HOUR,
    windowMs: HOUR_MS
  })
  const pendingRefreshes = new Map<string, Promise<Buffer>>()

  async function fetchProviderForecast(cell: Position, userId: string): Promise<ProviderForecast> {
    await missLimit.consume(userId)
    try {
      return await forecastProvider.fetchForecast(cell)
    } catch (error) {
      logger.warn({ err: error }, 'Forecast request failed')
      // Retries during an outage must not leave the user over the limit when the provider recovers.
      await missLimit.refund(userId)
      const retryAfterSeconds = error instanceof ForecastProviderError ? error.retryAfterSeconds : undefined
      throw new HttpError(503, 'forecast_unavailable', 'The forecast provider is unavailable', retryAfterSeconds)
    }
  }

  async function refreshCell(cell: Position, userId: string): Promise<Buffer> {
    // Another refresh can have finished since the caller read the row.
    const cachedForecast = await findCachedForecast(pool, cell, getCurrentTime())
    if (cachedForecast && !cachedForecast.isExpired) return cachedForecast.gzipBody

    const forecast = buildForecast(cell, await fetchProviderForecast(cell, userId), getCurrentTime())
    const gzipBody = await compressWithGzip(JSON.stringify(forecast), { level: constants.Z_BEST_COMPRESSION })
    await upsertCachedForecast(pool, forecast, gzipBody)

    return gzipBody
  }

  /** Concurrent requests for one cell share one refresh. */
  function joinOrStartRefresh(cell: Position, userId: string): Promise<Buffer> {
    const cellKey = `${cell.lat},${cell.lon}`
    const pendingRefresh = pendingRefreshes.get(cellKey)
    if (pendingRefresh) {
      return pendingRefresh.catch((error: unknown) => {
        // Status 429 applies only to the user who started the refresh.
        if (error instanceof HttpError && error.status === 429) return joinOrStartRefresh(cell, userId)
        throw error
      })
    }

    const refresh = refreshCell(cell, userId).finally(() => pendingRefreshes.delete(cellKey))
    pendingRefreshes.set(cellKey, refresh)

    return refresh
  }

  return {
    async getGzipBody(cell, userId) {
      const cachedForecast = await findCachedForecast(pool, cell, getCurrentTime())
      if (cachedForecast && !cachedForecast.isExpired) return cachedForecast.gzipBody

      return joinOrStartRefresh(cell, userId).catch((error: unknown) => {
        // An expired row is served only when the provider fails or the user is over the limit.
        if (cachedForecast && error instanceof HttpError) return cachedForecast.gzipBody
        throw error
      })
    }
  }
}
