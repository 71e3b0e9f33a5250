import type { Position } from '@chakara/domain/geo/position'
import type { RegionId } from '@chakara/domain/regions/regions'
import { assessSafety, type SafetyStatus } from '@chakara/domain/safety/safetyStatus'
import { useAdvisories } from '@hooks/useAdvisories'
import { useForecast } from '@hooks/useForecast'

import { useIsClockWrong } from './useIsClockWrong'

type SafetyResult = { status: SafetyStatus; forecastUpdatedAt: number | null; isFetching: boolean }

export function useSafetyStatus(position: Position, regionIds: readonly RegionId[], currentTime: number): SafetyResult {
  const { forecast, updatedAt, requestState: forecastState } = useForecast(position)
  const { advisories, oldestReceivedAt, requestState: advisoryState } = useAdvisories(regionIds)
  const isClockWrong = useIsClockWrong()

  return {
    status: assessSafety({ forecast, advisories, advisoriesReceivedAt: oldestReceivedAt, isClockWrong }, currentTime),
    forecastUpdatedAt: updatedAt,
    isFetching: forecastState === 'fetching' || advisoryState === 'fetching'
  }
}
