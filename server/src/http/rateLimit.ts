import { SECOND_MS } from '@chakara/domain/time/durations'
import type { Pool } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

import type { Queryable } from '../database/pool'
import { HttpError } from './HttpError'

type RateLimit = {
  /** Counts one event for `key`, and throws an `HttpError` with status 429 when the limit is exceeded. */
  consume: (key: string) => Promise<void>
  /** Reverts one `consume`. */
  refund: (key: string) => Promise<void>
  /** Reverts every `consume` for `key`, including those that exceeded the limit. */
  reset: (key: string) => Promise<void>
}

/** `errorCode` is also the prefix of the keys in `rate_limits`, so it must be unique. */
type RateLimitOptions = { errorCode: string; maxCount: number; windowMs: number }

/** Counts in PostgreSQL, so that all server instances share the limit. */
export function createRateLimit(pool: Pool, { errorCode, maxCount, windowMs }: RateLimitOptions): RateLimit {
  const windowSeconds = windowMs / SECOND_MS
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: errorCode,
    points: maxCount,
    duration: windowSeconds
  })

  return {
    async consume(key) {
      try {
        await limiter.consume(key)
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection

        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS)
        const message = `Limit of ${maxCount} per ${windowSeconds} s exceeded; retry in ${retryAfterSeconds} s`
        throw new HttpError(429, errorCode, message, retryAfterSeconds)
      }
    },
    async refund(key) {
      await limiter.reward(key)
    },
    async reset(key) {
      await limiter.delete(key)
    }
  }
}

export async function deleteExpiredRateLimits(database: Queryable, currentTime: number): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [currentTime])
}
