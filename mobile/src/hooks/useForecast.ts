import { calculateDistanceKm } from '@chakara/domain/geo/greatCircle'
import type { Position } from '@chakara/domain/geo/position'
import type { Forecast } from '@chakara/domain/weather/forecast'
import { roundToForecastCell } from '@chakara/domain/weather/forecastSelection'
import { createForecastQuery, findStoredForecast } from '@infrastructure/cache/forecastQuery'
import { notifyManager, useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

import { useLocationAccess } from './useLocationAccess'
import { type RequestState, useRequestState } from './useRequestState'
import { useSession } from './useSession'

export type ForecastResult = {
  /** The best stored forecast within 100 km. It can be of any age and includes past hours. */
  forecast: Forecast | null
  /** The distance to `forecast` when it belongs to another cell than the position, else `null`. */
  offsetKm: number | null
  requestState: RequestState
  /** Sends no request before the forecast's `expiresAt`. */
  refresh: () => Promise<unknown>
}

export function useForecast(position: Position): ForecastResult {
  const session = useSession()
  const query = createForecastQuery(session, position)
  // The default position depends on the location permission, so no request is sent before that is known.
  const isAccessKnown = useLocationAccess().access !== 'unknown'
  const { error, isFetching } = useQuery({ ...query, enabled: isAccessKnown })
  const requestState = useRequestState([{ error, isFetching: isFetching || !isAccessKnown }])
  const forecast = useSyncExternalStore(
    listener => session.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    () => findStoredForecast(session, position)
  )
  const cell = roundToForecastCell(position)
  const isOtherCell = forecast !== null && (forecast.lat !== cell.lat || forecast.lon !== cell.lon)

  return {
    forecast,
    offsetKm: isOtherCell ? calculateDistanceKm(position, forecast) : null,
    requestState,
    refresh: () => Promise.allSettled([session.queryClient.query(query)])
  }
}
