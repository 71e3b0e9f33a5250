import { sortByDistance, type WithDistance } from '../geo/greatCircle'
import type { Position } from '../geo/position'
import type { RegionId } from '../regions/regions'
import { toEpochMs } from '../time/ist'
import type { TideStation } from './tide'

const MAX_STATION_DISTANCE_KM = 150

/** `regionId` is set when location is denied, and then replaces the distance limit. */
type StationSearch = { origin: Position; regionId: RegionId | null }

/** Returns the stations that may be chosen automatically, nearest first. Those whose table has ended go last. */
export function rankTideStations(
  stations: readonly TideStation[],
  { origin, regionId }: StationSearch,
  currentTime: number
): WithDistance<TideStation>[] {
  const candidates = sortByDistance(stations, origin).filter(station =>
    regionId ? station.region === regionId : station.distanceKm <= MAX_STATION_DISTANCE_KM
  )
  const hasEnded = (station: TideStation): boolean => toEpochMs(station.lastEventTime) <= currentTime

  return [...candidates.filter(station => !hasEnded(station)), ...candidates.filter(hasEnded)]
}

/** Returns the stations of `regionId`, or all stations when it is `null` or has none, nearest first. */
export function listSelectableStations(
  stations: readonly TideStation[],
  { origin, regionId }: StationSearch
): WithDistance<TideStation>[] {
  const regionStations = stations.filter(station => station.region === regionId)

  return sortByDistance(regionStations.length > 0 ? regionStations : stations, origin)
}
