import { positionSchema } from '@chakara/domain/geo/position'
import type { TideEvent, TideStation } from '@chakara/domain/tides/tide'
import { OFFLINE_TIDE_DAY_COUNT } from '@chakara/domain/tides/tideDays'
import { DAY_MS } from '@chakara/domain/time/durations'
import { getIstDate } from '@chakara/domain/time/ist'
import { z } from 'zod'

import { createStoredQuery, type ResponseCache, type StoredQuery, type StoredResponse } from './responseCache'
import { evictResponses, listStoredKeys } from './responseEviction'

/** The events of one station occupy about 27 kB. */
const MAX_STORED_STATION_COUNT = 30

// The curve needs the day before the first and the day after the last, and a response stays in use for one more day.
const REQUESTED_DAY_COUNT = 1 + OFFLINE_TIDE_DAY_COUNT + 3
const KEY_PREFIX = 'tides:'

const stationsSchema = z.object({ stations: z.array(positionSchema.extend({ id: z.string(), name: z.string() })) })
const eventsSchema = z.object({ events: z.array(z.object({ time: z.string(), heightM: z.number() })) })

function getExpiryTime({ receivedAt }: StoredResponse<unknown>): number {
  return receivedAt + DAY_MS
}

function buildEventsUrl(stationId: string): string {
  const yesterday = getIstDate(Date.now() - DAY_MS)

  return `/tides?station=${encodeURIComponent(stationId)}&date=${yesterday}&days=${REQUESTED_DAY_COUNT}`
}

function evictOldestStations(cache: ResponseCache): void {
  const keys = listStoredKeys(cache, KEY_PREFIX)
  if (keys.length <= MAX_STORED_STATION_COUNT) return

  const evictedKeys = keys
    .map(key => ({ key, receivedAt: createTideQuery(cache, key.slice(KEY_PREFIX.length)).initialData()?.receivedAt }))
    .sort((first, second) => (second.receivedAt ?? 0) - (first.receivedAt ?? 0))
    .slice(MAX_STORED_STATION_COUNT)
    .map(entry => entry.key)
  evictResponses(cache, evictedKeys)
}

export function createTideStationQuery(cache: ResponseCache): StoredQuery<{ stations: TideStation[] }> {
  return createStoredQuery<{ stations: TideStation[] }>(cache, {
    key: 'tide-stations',
    url: '/tide-stations',
    bodySchema: stationsSchema,
    getExpiryTime
  })
}

export function createTideQuery(cache: ResponseCache, stationId: string): StoredQuery<{ events: TideEvent[] }> {
  return createStoredQuery<{ events: TideEvent[] }>(cache, {
    key: `${KEY_PREFIX}${stationId}`,
    url: () => buildEventsUrl(stationId),
    bodySchema: eventsSchema,
    getExpiryTime,
    onStored: () => evictOldestStations(cache)
  })
}
