import { calculateDistanceKm } from '@chakara/domain/geo/greatCircle'
import type { Position } from '@chakara/domain/geo/position'
import { toEpochMs } from '@chakara/domain/time/ist'
import type { Forecast } from '@chakara/domain/weather/forecast'
import { roundToForecastCell } from '@chakara/domain/weather/forecastSelection'
import { createForecastQuery, findStoredForecast } from '@infrastructure/cache/forecastQuery'
import { readStoredResponse, type ResponseCache } from '@infrastructure/cache/responseCache'
import { notifyManager, useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

import { useIsPositionAwaited } from './useIsPositionAwaited'
import { type RequestState, useRequestState } from './useRequestState'
import { useSession } from './useSession'

export type ForecastResult = {
  /** The best stored forecast within 100 km. It can be of any age and includes past hours. */
  forecast: Forecast | null
  /** The distance to `forecast` when it belongs to another cell than the position, else `null`. */
  offsetKm: number | null
  updatedAt: number | null
  requestState: RequestState
  /** Sends no request before the forecast's `expiresAt`. */
  refresh: () => Promise<unknown>
}

/** `receivedAt` is the earlier time only on a phone whose clock is behind, where `fetchedAt` would understate the age. */
function getUpdateTime(cache: ResponseCache, forecast: Forecast): number {
  const receivedAt = readStoredResponse(cache, createForecastQuery(cache, forecast))?.receivedAt ?? Infinity

  return Math.min(toEpochMs(forecast.fetchedAt), receivedAt)
}

export function useForecast(position: Position): ForecastResult {
  const session = useSession()
  const query = createForecastQuery(session, position)
  const isPositionAwaited = useIsPositionAwaited()
  const { error, isFetching } = useQuery({ ...query, enabled: !isPositionAwaited })
  const requestState = useRequestState([{ error, isFetching: isFetching || isPositionAwaited }])
  const subscribeToCache = (listener: () => void): (() => void) =>
    session.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener))
  const forecast = useSyncExternalStore(subscribeToCache, () => findStoredForecast(session, position))
  const updatedAt = useSyncExternalStore(subscribeToCache, () => forecast && getUpdateTime(session, forecast))
  const cell = roundToForecastCell(position)
  const isOtherCell = forecast !== null && (forecast.lat !== cell.lat || forecast.lon !== cell.lon)

  return {
    forecast,
    offsetKm: isOtherCell ? calculateDistanceKm(position, forecast) : null,
    updatedAt,
    requestState,
    refresh: () => Promise.allSettled([session.queryClient.query(query)])
  }
}
