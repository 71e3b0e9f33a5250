import type { Trip } from '@chakara/domain/records/trip'
import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { listRouteForecastCells } from '@chakara/domain/trips/routeSampling'
import { isTripOpen, needsForecast } from '@chakara/domain/trips/tripList'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { createForecastQuery } from '@infrastructure/cache/forecastQuery'
import type { ResponseCache } from '@infrastructure/cache/responseCache'

import { fetchWhenIdle, ignoreTerminalFailure } from './idleRequests'

/** Requests no forecast for a planned trip outside the forecast's range. */
export async function prefetchRoute(cache: ResponseCache, trip: Trip): Promise<void> {
  for (const regionId of findNearbyRegionIds(trip.waypoints)) {
    await fetchWhenIdle(cache, createAdvisoryQuery(cache, regionId))
  }
  if (!needsForecast(trip, Date.now())) return

  for (const cell of listRouteForecastCells(trip.waypoints))
    await fetchWhenIdle(cache, createForecastQuery(cache, cell))
}

/** Stores the advisories and forecasts for the route of a planned or active trip. A failed request does not reject. */
export async function prefetchTripData(cache: ResponseCache, trip: Trip): Promise<void> {
  if (isTripOpen(trip)) await prefetchRoute(cache, trip).catch(ignoreTerminalFailure)
}
