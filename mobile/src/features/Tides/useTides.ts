import type { WithDistance } from '@chakara/domain/geo/greatCircle'
import { listSelectableStations, rankTideStations } from '@chakara/domain/tides/stationSelection'
import type { TideEvent, TideStation } from '@chakara/domain/tides/tide'
import { listNextTides } from '@chakara/domain/tides/tideDays'
import { useForecastLocation } from '@features/Weather/useForecastLocation'
import { useIsPositionAwaited } from '@hooks/useIsPositionAwaited'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { type RequestState, useRequestState } from '@hooks/useRequestState'
import { useSession } from '@hooks/useSession'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { createTideQuery, createTideStationQuery } from '@infrastructure/cache/tideQuery'
import { useQueries, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

export type UnavailableStatus = 'noStation' | 'notDownloaded' | 'ended'

export type TidesResult = {
  status: 'ready' | 'loading' | UnavailableStatus
  station: WithDistance<TideStation> | null
  /** Nearest first. */
  selectableStations: WithDistance<TideStation>[]
  events: TideEvent[]
  updatedAt: number | null
  requestState: RequestState
  /** "26.1 km from you" */
  formatStationDistance: (station: WithDistance<TideStation>) => string
  refresh: () => Promise<unknown>
}

/** Without `selectedStationId` it requests the nearest station, and returns the nearest one that has stored tides. */
export function useTides(currentTime: number, selectedStationId?: string): TidesResult {
  const { t } = useTranslation()
  const { formatDistance } = useMeasurementFormat()
  const session = useSession()
  const { access } = useLocationAccess()
  const isPositionAwaited = useIsPositionAwaited()
  const { regionId, landingCentre } = useViewedRegion()
  const { kind, position } = useForecastLocation()
  const search = {
    origin: kind === 'position' ? position : landingCentre,
    regionId: access === 'denied' ? regionId : null
  }

  const stationResult = useQuery(createTideStationQuery(session))
  const stations = stationResult.data?.body.stations ?? []
  const selectableStations = listSelectableStations(stations, search)
  const selectedStation = selectableStations.find(({ id }) => id === selectedStationId)
  const candidates = selectedStation ? [selectedStation] : rankTideStations(stations, search, currentTime)

  const eventResults = useQueries({
    queries: candidates.map(({ id }, index) => ({
      ...createTideQuery(session, id),
      enabled: index === 0 && !isPositionAwaited
    }))
  })
  const requestedResults = [stationResult, ...eventResults.slice(0, 1)]
  const requestState = useRequestState(requestedResults)
  const readyIndex = eventResults.findIndex(
    ({ data }) => listNextTides(data?.body.events ?? [], currentTime).length > 0
  )
  const shownIndex = Math.max(0, readyIndex)
  const response = eventResults[shownIndex]?.data

  function getStatus(): TidesResult['status'] {
    if (readyIndex >= 0) return 'ready'
    if (requestState === 'fetching' || isPositionAwaited) return 'loading'
    if (stationResult.data && candidates.length === 0) return 'noStation'

    return response ? 'ended' : 'notDownloaded'
  }

  function formatStationDistance({ distanceKm }: WithDistance<TideStation>): string {
    const distance = formatDistance(distanceKm).text

    return kind === 'position'
      ? t('tides.station.distanceFromPosition', { distance })
      : t('tides.station.distanceFromPlace', { distance, place: landingCentre.name })
  }

  return {
    status: getStatus(),
    station: candidates[shownIndex] ?? null,
    selectableStations,
    events: response?.body.events ?? [],
    updatedAt: response?.receivedAt ?? null,
    requestState,
    formatStationDistance,
    refresh: () => Promise.all(requestedResults.map(result => result.refetch()))
  }
}
