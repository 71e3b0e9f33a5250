import { type Position, positionSchema } from '@chakara/domain/geo/position'
import { toEpochMs } from '@chakara/domain/time/ist'
import type { Forecast } from '@chakara/domain/weather/forecast'
import { rankStoredCells, roundToForecastCell, type StoredCell } from '@chakara/domain/weather/forecastSelection'
import { z } from 'zod'

import { createStoredValue, type StoredValue } from '../storage/storedValue'
import { createStoredQuery, readStoredResponse, type ResponseCache, type StoredQuery } from './responseCache'
import { evictResponses, listStoredKeys } from './responseEviction'

/** One forecast occupies about 50 kB. */
const MAX_STORED_FORECAST_COUNT = 60

const KEY_PREFIX = 'forecast:'

const cellSchema = positionSchema.extend({ fetchedAt: z.string() })
const cellIndexSchema = z.array(cellSchema)
const bodySchema = cellSchema.extend({
  expiresAt: z.string(),
  series: z.object({ hourly: z.array(z.object({ time: z.string() })) })
})

function getCellKey({ lat, lon }: Position): string {
  return `${KEY_PREFIX}${lat},${lon}`
}

/** Lists the stored cells, most recently stored first, so that a search parses only the forecast that it returns. */
function getCellIndex({ cacheStorage }: ResponseCache): StoredValue<StoredCell[]> {
  return createStoredValue(cacheStorage, 'forecast-index', cellIndexSchema)
}

function addToCellIndex(cache: ResponseCache, newCell: StoredCell): void {
  const cellIndex = getCellIndex(cache)
  const otherCells = (cellIndex.read() ?? []).filter(cell => getCellKey(cell) !== getCellKey(newCell))
  const retainedCells = [newCell, ...otherCells].slice(0, MAX_STORED_FORECAST_COUNT)
  cellIndex.write(retainedCells)

  const retainedKeys = new Set(retainedCells.map(getCellKey))
  const evictedKeys = listStoredKeys(cache, KEY_PREFIX).filter(key => !retainedKeys.has(key))
  evictResponses(cache, evictedKeys)
}

export function createForecastQuery(cache: ResponseCache, position: Position): StoredQuery<Forecast> {
  const cell = roundToForecastCell(position)

  return createStoredQuery<Forecast>(cache, {
    key: getCellKey(cell),
    url: `/weather?lat=${cell.lat}&lon=${cell.lon}`,
    bodySchema,
    // The second limit applies when the phone's clock is behind the server's.
    getExpiryTime: ({ body, receivedAt }) =>
      Math.min(toEpochMs(body.expiresAt), receivedAt + toEpochMs(body.expiresAt) - toEpochMs(body.fetchedAt)),
    onStored: ({ fetchedAt }) => addToCellIndex(cache, { ...cell, fetchedAt })
  })
}

/** Returns the best stored forecast within 100 km of `position`, without a request. */
export function findStoredForecast(cache: ResponseCache, position: Position): Forecast | null {
  // The last candidate finds the forecast of the position's own cell when the index is corrupt.
  const cells = [...rankStoredCells(getCellIndex(cache).read() ?? [], position), position]
  for (const cell of cells) {
    const response = readStoredResponse(cache, createForecastQuery(cache, cell))
    if (response) return response.body
  }

  return null
}
