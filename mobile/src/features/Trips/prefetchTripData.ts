import type { Trip } from '@chakara/domain/records/trip'
import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { listRouteForecastCells } from '@chakara/domain/trips/routeSampling'
import { isTripOpen, needsForecast } from '@chakara/domain/trips/tripList'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { createForecastQuery } from '@infrastructure/cache/forecastQuery'
import type { ResponseCache } from '@infrastructure/cache/responseCache'

/**
 * Stores the advisories and forecasts for the route of a planned or active trip. It requests nothing that is stored and
 * unexpired, and no forecast for a planned trip outside the forecast's range. It never rejects.
 */
export async function prefetchTripData(session: ResponseCache, trip: Trip): Promise<void> {
  if (!isTripOpen(trip)) return

  const { queryClient } = session
  const cells = needsForecast(trip, Date.now()) ? listRouteForecastCells(trip.waypoints) : []

  await Promise.allSettled([
    ...findNearbyRegionIds(trip.waypoints).map(regionId => queryClient.query(createAdvisoryQuery(session, regionId))),
    ...cells.map(cell => queryClient.query(createForecastQuery(session, cell)))
  ])
}
