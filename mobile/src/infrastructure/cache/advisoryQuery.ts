import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { RegionId } from '@chakara/domain/regions/regions'
import { MINUTE_MS } from '@chakara/domain/time/durations'
import { z } from 'zod'

import { createStoredQuery, type ResponseCache, type StoredQuery } from './responseCache'

const REVALIDATION_INTERVAL_MS = 5 * MINUTE_MS

const bodySchema = z.object({ advisories: z.array(z.object({ id: z.string(), validTo: z.string() })) })

export function createAdvisoryQuery(cache: ResponseCache, regionId: RegionId): StoredQuery<{ advisories: Advisory[] }> {
  return createStoredQuery(cache, {
    key: `advisories:${regionId}`,
    url: `/advisories?region=${regionId}`,
    bodySchema,
    getExpiryTime: response => response.receivedAt + REVALIDATION_INTERVAL_MS
  })
}
