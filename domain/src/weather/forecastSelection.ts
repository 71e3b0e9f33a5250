import { sortByDistance } from '../geo/greatCircle'
import type { Position } from '../geo/position'
import { roundToDecimals } from '../numbers/rounding'
import { DAY_MS } from '../time/durations'
import { toEpochMs } from '../time/ist'

const FORECAST_CELL_DEG = 0.05
const MAX_FORECAST_DISTANCE_KM = 100

function roundToCellSize(degrees: number): number {
  return roundToDecimals(Math.round(degrees / FORECAST_CELL_DEG) * FORECAST_CELL_DEG, 2)
}

/** The phone requests forecasts by cell, so a harbour shares one cache row and no exact position leaves the phone. */
export function roundToForecastCell({ lat, lon }: Position): Position {
  return { lat: roundToCellSize(lat), lon: roundToCellSize(lon) }
}

export type StoredCell = Position & { fetchedAt: string }

/**
 * Returns the cells within 100 km of `position`, nearest first. A cell fetched more than a day before the newest of
 * them goes last, so that a forecast from an earlier trip never hides a current one.
 */
export function rankStoredCells(cells: readonly StoredCell[], position: Position): StoredCell[] {
  const nearbyCells = sortByDistance(cells, position).filter(cell => cell.distanceKm <= MAX_FORECAST_DISTANCE_KM)
  const newestFetchTime = Math.max(...nearbyCells.map(cell => toEpochMs(cell.fetchedAt)))
  const isSuperseded = (cell: StoredCell): boolean => newestFetchTime - toEpochMs(cell.fetchedAt) > DAY_MS

  return [...nearbyCells.filter(cell => !isSuperseded(cell)), ...nearbyCells.filter(isSuperseded)]
}
