import type { Profile } from '@chakara/domain/account/profile'
import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { findNearbyRegionIds, type RegionId, REGIONS } from '@chakara/domain/regions/regions'
import { rankTideStations } from '@chakara/domain/tides/stationSelection'
import { classifyFailure, getErrorStatus } from '@infrastructure/api/apiErrors'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { createForecastQuery } from '@infrastructure/cache/forecastQuery'
import { readStoredResponse, type ResponseCache, type StoredQuery } from '@infrastructure/cache/responseCache'
import { createTideQuery, createTideStationQuery } from '@infrastructure/cache/tideQuery'
import type { UserSession } from '@stores/userSession'

const PREFETCHED_ZONE_COUNT = 5

/** The home region and its neighbours, whichever region is viewed. */
export function listOfflineRegionIds({ homeRegion, landingCentre }: Profile): RegionId[] {
  return [...new Set([homeRegion, ...findNearbyRegionIds([landingCentre])])]
}

/** True when every further request would fail too. */
function isTerminalFailure(error: unknown): boolean {
  return classifyFailure(error) === 'unreachable' || getErrorStatus(error) === 401
}

/** Waits until no query is fetching, and requests `query` unless it is fresh. Returns the stored body. */
async function fetchWhenIdle<Body>(cache: ResponseCache, query: StoredQuery<Body>): Promise<Body | undefined> {
  const { queryClient } = cache
  // The first iteration always yields, so that the effects of the same render start their requests first.
  do {
    const runningQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })
    await Promise.allSettled(runningQueries.map(({ promise }) => promise))
  } while (queryClient.isFetching() > 0)

  try {
    await queryClient.query(query)
  } catch (error) {
    if (isTerminalFailure(error)) throw error
  }

  return readStoredResponse(cache, query)?.body
}

async function prefetchTides(cache: ResponseCache, { homeRegion, landingCentre }: Profile): Promise<void> {
  const stations = (await fetchWhenIdle(cache, createTideStationQuery(cache)))?.stations ?? []
  // Near a region border, the station depends on whether location is denied.
  for (const regionId of [null, homeRegion]) {
    const [station] = rankTideStations(stations, { origin: landingCentre, regionId }, Date.now())
    if (station) await fetchWhenIdle(cache, createTideQuery(cache, station.id))
  }
}

async function prefetchTripData(cache: ResponseCache, profile: Profile): Promise<void> {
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

/**
 * Stores what a trip needs: advisories, tides, and forecasts for the landing centre and the nearest zones. It sends one
 * request at a time, after those of the visible screen. A failed request does not reject the returned promise.
 */
export async function prefetchOfflineData(session: UserSession): Promise<void> {
  const { profile } = session.profileStore.getState()
  try {
    if (profile) await prefetchTripData(session, profile)
  } catch (error) {
    if (!isTerminalFailure(error)) throw error
  }
}
