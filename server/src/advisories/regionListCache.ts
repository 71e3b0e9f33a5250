import { createHash } from 'node:crypto'
import { constants, gzipSync } from 'node:zlib'

import { EXPIRED_RETENTION_MS } from '@chakara/domain/advisories/validity'
import type { RegionId } from '@chakara/domain/regions/regions'
import { toEpochMs } from '@chakara/domain/time/ist'
import type { Pool } from 'pg'

import { findRegionVersion, listPublishedAdvisories } from './queries'

/** The serialised response of `GET /advisories?region=`. */
type RegionList = { gzipBody: Buffer; etag: string }

/** `expiresAt` is the last time at which every advisory in the list is within its retention period. */
type CacheEntry = RegionList & { version: string | null; builtAt: number; expiresAt: number }

type RegionListCache = { getList: (region: RegionId, currentTime: number) => Promise<RegionList> }

/** Holds one entry per region, and checks it against the region's version in PostgreSQL on every read. */
export function createRegionListCache(pool: Pool): RegionListCache {
  const entries = new Map<RegionId, CacheEntry>()

  async function buildEntry(region: RegionId, version: string | null, currentTime: number): Promise<CacheEntry> {
    const advisories = await listPublishedAdvisories(pool, region, currentTime)
    const body = Buffer.from(JSON.stringify({ advisories }))

    return {
      gzipBody: gzipSync(body, { level: constants.Z_BEST_COMPRESSION }),
      // A hash of the content is equal on all instances, and a change to a draft does not alter it.
      etag: `W/"${createHash('sha256').update(body).digest('base64url')}"`,
      version,
      builtAt: currentTime,
      expiresAt: Math.min(...advisories.map(advisory => toEpochMs(advisory.validTo))) + EXPIRED_RETENTION_MS
    }
  }

  return {
    async getList(region, currentTime) {
      // The version is read before the rows, so a write between the two reads invalidates the new entry.
      const version = await findRegionVersion(pool, region)
      const cached = entries.get(region)
      if (cached?.version === version && cached.builtAt <= currentTime && currentTime <= cached.expiresAt) return cached

      const entry = await buildEntry(region, version, currentTime)
      entries.set(region, entry)

      return entry
    }
  }
}
