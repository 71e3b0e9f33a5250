import type { Advisory, AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { EXPIRED_RETENTION_MS } from '@chakara/domain/advisories/validity'
import type { AlertDetails } from '@chakara/domain/alerts/alert'
import type { RegionId } from '@chakara/domain/regions/regions'
import type { Pool } from 'pg'

import type { Queryable } from '../database/pool'
import { runTransaction } from '../database/transaction'

// Columns that are equal in all zones of a day are adjacent, which makes the gzip body smaller.
const SELECT_ADVISORIES = `
  SELECT id, type, region, status, valid_from AS "validFrom", valid_to AS "validTo", body,
         source_agency AS "sourceAgency", current_speed_kn AS "currentSpeedKn", current_dir_deg AS "currentDirDeg",
         bloom_severity AS "bloomSeverity", reason, published_by AS "publishedBy", updated_at AS "updatedAt", title,
         landing_centre_name AS "landingCentreName", depth_m AS "depthM", geometry
  FROM advisories`

/**
 * Runs one writer at a time, without blocking readers. Concurrent writers could otherwise alert twice for one change,
 * or deadlock on the rows of `advisory_versions`.
 */
export function runAdvisoryTransaction<Result>(
  pool: Pool,
  callback: (database: Queryable) => Promise<Result>
): Promise<Result> {
  return runTransaction(pool, async client => {
    await client.query('LOCK TABLE advisories IN SHARE ROW EXCLUSIVE MODE')

    return callback(client)
  })
}

/** Returns `null` for a region that never had an advisory. */
export async function findRegionVersion(database: Queryable, region: RegionId): Promise<string | null> {
  const { rows } = await database.query<{ version: string }>({
    name: 'find-region-version',
    text: 'SELECT version FROM advisory_versions WHERE region = $1',
    values: [region]
  })

  return rows[0]?.version ?? null
}

export async function listPublishedAdvisories(
  database: Queryable,
  region: RegionId,
  currentTime: number
): Promise<Advisory[]> {
  const { rows } = await database.query<Advisory>(
    `${SELECT_ADVISORIES} WHERE region = $1 AND status = 'published' AND valid_to >= $2
     ORDER BY valid_to DESC, title, id`,
    [region, new Date(currentTime - EXPIRED_RETENTION_MS)]
  )

  return rows
}

/** Includes recently changed advisories whatever their validity, so that an editor can correct a mistyped date. */
export async function listEditorAdvisories(
  database: Queryable,
  { status, region }: { status: AdvisoryStatus; region?: RegionId },
  currentTime: number
): Promise<Advisory[]> {
  const { rows } = await database.query<Advisory>(
    `${SELECT_ADVISORIES} WHERE status = $1 AND region = coalesce($2, region) AND (valid_to >= $3 OR updated_at >= $3)
     ORDER BY region, valid_to DESC, title, id`,
    [status, region, new Date(currentTime - EXPIRED_RETENTION_MS)]
  )

  return rows
}

export async function findAdvisoriesById(database: Queryable, ids: string[]): Promise<Map<string, Advisory>> {
  const { rows } = await database.query<Advisory>(`${SELECT_ADVISORIES} WHERE id = ANY($1)`, [ids])

  return new Map(rows.map(advisory => [advisory.id, advisory]))
}

export async function listUnknownIds(database: Queryable, ids: string[]): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM unnest($1::uuid[]) AS input (id) WHERE NOT EXISTS (SELECT FROM advisories WHERE id = input.id)',
    [ids]
  )

  return rows.map(row => row.id)
}

export async function upsertAdvisories(database: Queryable, advisories: Advisory[]): Promise<void> {
  await database.query(
    `INSERT INTO advisories (
       id, type, region, status, geometry, valid_from, valid_to, title, body, source_agency, depth_m,
       current_speed_kn, current_dir_deg, bloom_severity, reason, landing_centre_name, published_by, updated_at
     )
     SELECT * FROM json_to_recordset($1) AS input (
       id uuid, type text, region text, status text, geometry jsonb, "validFrom" timestamptz, "validTo" timestamptz,
       title text, body text, "sourceAgency" text, "depthM" float8, "currentSpeedKn" float8, "currentDirDeg" float8,
       "bloomSeverity" text, reason text, "landingCentreName" text, "publishedBy" uuid, "updatedAt" timestamptz
     )
     ON CONFLICT (id) DO UPDATE
     SET type = excluded.type, region = excluded.region, status = excluded.status, geometry = excluded.geometry,
         valid_from = excluded.valid_from, valid_to = excluded.valid_to, title = excluded.title, body = excluded.body,
         source_agency = excluded.source_agency, depth_m = excluded.depth_m,
         current_speed_kn = excluded.current_speed_kn, current_dir_deg = excluded.current_dir_deg,
         bloom_severity = excluded.bloom_severity, reason = excluded.reason,
         landing_centre_name = excluded.landing_centre_name, published_by = excluded.published_by,
         updated_at = excluded.updated_at`,
    [JSON.stringify(advisories)]
  )
}

/** Returns the ids of the advisories that were not already published. */
export async function markPublished(
  database: Queryable,
  ids: string[],
  editorId: string,
  currentTime: number
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `UPDATE advisories SET status = 'published', published_by = $2, updated_at = $3
     WHERE id = ANY($1) AND status <> 'published' RETURNING id`,
    [ids, editorId, new Date(currentTime)]
  )

  return rows.map(row => row.id)
}

export async function markWithdrawn(database: Queryable, ids: string[], currentTime: number): Promise<void> {
  await database.query(
    "UPDATE advisories SET status = 'withdrawn', updated_at = $2 WHERE id = ANY($1) AND status <> 'withdrawn'",
    [ids, new Date(currentTime)]
  )
}

export type AlertGroup = AlertDetails & { region: RegionId }

/** Groups the published, unexpired advisories among `ids` by region and alert kind. */
export async function listAlertGroups(database: Queryable, ids: string[], currentTime: number): Promise<AlertGroup[]> {
  const { rows } = await database.query<AlertGroup>(
    `SELECT region, alert_kind AS kind, array_agg(id ORDER BY id) AS "advisoryIds" FROM advisories
     WHERE id = ANY($1) AND status = 'published' AND valid_to >= $2 AND alert_kind IS NOT NULL
     GROUP BY region, alert_kind ORDER BY region, alert_kind`,
    [ids, new Date(currentTime)]
  )

  return rows
}
