import type { Position } from '@chakara/domain/geo/position'
import { SECOND_MS } from '@chakara/domain/time/durations'
import { type RequestState, useRequestState } from '@hooks/useRequestState'
import { useSession } from '@hooks/useSession'
import { createForecastQuery } from '@infrastructure/cache/forecastQuery'
import { useQueries } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

const DEBOUNCE_DELAY_MS = 2 * SECOND_MS

type RouteForecastRequests = { requestState: RequestState; retryRequests: () => Promise<unknown> }

/** Keeps the forecasts of `cells` current. A change is debounced, because the server limits each user's requests. */
export function useRouteForecastRequests(cells: readonly Position[]): RouteForecastRequests {
  const session = useSession()
  const cellsKey = JSON.stringify(cells)
  const [debouncedKey, setDebouncedKey] = useState(cellsKey)
  const isDebouncing = debouncedKey !== cellsKey

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedKey(cellsKey), DEBOUNCE_DELAY_MS)

    return () => clearTimeout(timeout)
  }, [cellsKey])

  const results = useQueries({
    queries: cells.map(cell => ({ ...createForecastQuery(session, cell), enabled: !isDebouncing }))
  })

  return {
    requestState: useRequestState([...results, { error: null, isFetching: isDebouncing }]),
    retryRequests: () => Promise.all(results.filter(result => result.error).map(result => result.refetch()))
  }
}
