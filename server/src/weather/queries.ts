import type { Position } from '@chakara/domain/geo/position'
import { DAY_MS } from '@chakara/domain/time/durations'
import { type Forecast, FORECAST_DAY_COUNT } from '@chakara/domain/weather/forecast'

import type { Queryable } from '../database/pool'

type CachedForecast = { gzipBody: Buffer; isExpired: boolean }

export async function findCachedForecast(
  database: Queryable,
  { lat, lon }: Position,
  currentTime: number
): Promise<CachedForecast | null> {
  const { rows } = await database.query<CachedForecast>({
    name: 'find-cached-forecast',
    text: `SELECT gzip_body AS "gzipBody", expires_at <= $3 AS "isExpired"
           FROM weather_cache WHERE lat = $1 AND lon = $2`,
    values: [lat, lon, new Date(currentTime)]
  })

  return rows[0] ?? null
}

export async function upsertCachedForecast(database: Queryable, forecast: Forecast, gzipBody: Buffer): Promise<void> {
  await database.query(
    `INSERT INTO weather_cache (lat, lon, fetched_at, expires_at, gzip_body) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (lat, lon) DO UPDATE SET fetched_at = $3, expires_at = $4, gzip_body = $5`,
    [forecast.lat, forecast.lon, forecast.fetchedAt, forecast.expiresAt, gzipBody]
  )
}

/** An expired row is the fallback for a provider outage, so it is kept for as many days as it forecasts. */
export async function deleteEndedForecasts(database: Queryable, currentTime: number): Promise<void> {
  await database.query('DELETE FROM weather_cache WHERE fetched_at < $1', [
    new Date(currentTime - FORECAST_DAY_COUNT * DAY_MS)
  ])
}
