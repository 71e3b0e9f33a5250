import type { Profile } from '@chakara/domain/account/profile'
import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { findNearbyRegionIds, type RegionId, REGIONS } from '@chakara/domain/regions/regions'
import { rankTideStations } from '@chakara/domain/tides/stationSelection'
import { listUpcomingTrips } from '@chakara/domain/trips/tripList'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { createForecastQuery } from '@infrastructure/cache/forecastQuery'
import type { ResponseCache } from '@infrastructure/cache/responseCache'
import { createTideQuery, createTideStationQuery } from '@infrastructure/cache/tideQuery'
import type { UserSession } from '@stores/userSession'

import { fetchWhenIdle, ignoreTerminalFailure } from './idleRequests'
import { prefetchRoute } from './prefetchTripData'

const PREFETCHED_ZONE_COUNT = 5

/** The home region and its neighbours, whichever region is viewed. */
export function listOfflineRegionIds({ homeRegion, landingCentre }: Profile): RegionId[] {
  return [...new Set([homeRegion, ...findNearbyRegionIds([landingCentre])])]
}

async function prefetchTides(cache: ResponseCache, { homeRegion, landingCentre }: Profile): Promise<void> {
  const stations = (await fetchWhenIdle(cache, createTideStationQuery(cache)))?.stations ?? []
  // Near a region border, the station depends on whether location is denied.
  for (const regionId of [null, homeRegion]) {
    const [station] = rankTideStations(stations, { origin: landingCentre, regionId }, Date.now())
    if (station) await fetchWhenIdle(cache, createTideQuery(cache, station.id))
  }
}

async function prefetchHomeCoast(cache: ResponseCache, profile: Profile): Promise<void> {
  const advisories = []
  for (const regionId of listOfflineRegionIds(profile)) {
    const body = await fetchWhenIdle(cache, createAdvisoryQuery(cache, regionId))
    advisories.push(...(body?.advisories ?? []))
  }
  await prefetchTides(cache, profile)

  const zones = listActiveZones(advisories, profile.landingCentre, Date.now()).slice(0, PREFETCHED_ZONE_COUNT)
  const zonePositions = zones.map(zone => zone.course.position)
  // The region's centre is the forecast location while location is denied.
  for (const position of [profile.landingCentre, ...zonePositions, REGIONS[profile.homeRegion].centre]) {
    await fetchWhenIdle(cache, createForecastQuery(cache, position))
  }
}

async function prefetchInSequence(session: UserSession, profile: Profile): Promise<void> {
  await prefetchHomeCoast(session, profile)

  const trips = profile.recordKeeping ? session.syncEngine.listRecords('trips') : []
  for (const trip of listUpcomingTrips(trips, Date.now())) await prefetchRoute(session, trip)
}

/**
 * Stores what a trip needs: advisories, tides, and forecasts for the landing centre, the nearest zones and the saved
 * routes. It sends one request at a time, after those of the visible screen. A failed request does not reject.
 */
export async function prefetchOfflineData(session: UserSession): Promise<void> {
  const { profile } = session.profileStore.getState()
  if (profile) await prefetchInSequence(session, profile).catch(ignoreTerminalFailure)
}
