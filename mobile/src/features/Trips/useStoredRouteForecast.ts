import {
  getForecastAvailability,
  type RouteForecast,
  type RoutePlan,
  summarizeRouteForecast
} from '@chakara/domain/trips/routeForecast'
import { listRouteForecastCells } from '@chakara/domain/trips/routeSampling'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useSession } from '@hooks/useSession'
import { findStoredForecast } from '@infrastructure/cache/forecastQuery'
import type { ResponseCache } from '@infrastructure/cache/responseCache'
import { notifyManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'

/** Returns the worst conditions of `plan` in the stored forecasts, without a request. */
export function useStoredRouteForecast(plan: RoutePlan): RouteForecast | null {
  const session = useSession()
  const currentTime = useCurrentTime()
  const cells = getForecastAvailability(plan, currentTime) === 'available' ? listRouteForecastCells(plan.waypoints) : []
  const selectForecasts = useShallow((cache: ResponseCache) => cells.map(cell => findStoredForecast(cache, cell)))
  const forecasts = useSyncExternalStore(
    listener => session.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    () => selectForecasts(session)
  )
  const cellForecasts = cells.map((cell, index) => ({ cell, forecast: forecasts[index] ?? null }))

  return summarizeRouteForecast(cellForecasts, plan, currentTime)
}
