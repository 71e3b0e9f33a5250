import type { Position } from '@chakara/domain/geo/position'
import type { RegionId } from '@chakara/domain/regions/regions'
import { assessSafety, type SafetyStatus } from '@chakara/domain/safety/safetyStatus'
import { useAdvisories } from '@hooks/useAdvisories'
import { useForecast } from '@hooks/useForecast'

type SafetyResult = { status: SafetyStatus; forecastFetchedAt: string | undefined; isFetching: boolean }

export function useSafetyStatus(position: Position, regionIds: readonly RegionId[], currentTime: number): SafetyResult {
  const { forecast, requestState: forecastState } = useForecast(position)
  const { advisories, oldestReceivedAt, requestState: advisoryState } = useAdvisories(regionIds)

  return {
    status: assessSafety({ forecast, advisories, advisoriesReceivedAt: oldestReceivedAt }, currentTime),
    forecastFetchedAt: forecast?.fetchedAt,
    isFetching: forecastState === 'fetching' || advisoryState === 'fetching'
  }
}
