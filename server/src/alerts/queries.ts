import type { Alert, AlertDetails } from '@chakara/domain/alerts/alert'
import type { RegionId } from '@chakara/domain/regions/regions'

import type { Queryable } from '../database/pool'

const MAX_TOKENS_PER_USER = 10

// Selects the alerts that are valid at the time $1. An alert with a kind is valid while at least one of its advisories
// is published, is not expired, and still has that kind and region. An alert without a kind is valid for 24 hours.
const VALID_ALERTS_QUERY = `
  SELECT id, region, kind, coalesce(advisory_ids, '{}') AS "advisoryIds", title, body, created_at AS "createdAt"
  FROM alerts, LATERAL (
    SELECT array_agg(advisory_id ORDER BY advisory_id) AS advisory_ids
    FROM alert_advisories JOIN advisories ON advisories.id = advisory_id
    WHERE alert_id = alerts.id AND status = 'published' AND valid_to >= $1
      AND alert_kind = alerts.kind AND advisories.region = alerts.region
  ) AS valid_advisories
  WHERE advisory_ids IS NOT NULL OR (kind IS NULL AND created_at + interval '24 hours' >= $1)`

/** A token that another user registered moves to `userId`. */
export async function upsertDeviceToken(
  database: Queryable,
  userId: string,
  token: string,
  regions: RegionId[]
): Promise<void> {
  await database.query(
    `INSERT INTO device_tokens (token, user_id, regions) VALUES ($1, $2, $3)
     ON CONFLICT (token) DO UPDATE SET user_id = $2, regions = $3, registered_at = DEFAULT`,
    [token, userId, regions]
  )
}

/** Keeps the `MAX_TOKENS_PER_USER` tokens that the user registered most recently. */
export async function deleteExcessDeviceTokens(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `DELETE FROM device_tokens
     WHERE user_id = $1
       AND token IN (SELECT token FROM device_tokens WHERE user_id = $1 ORDER BY registered_at DESC OFFSET $2)`,
    [userId, MAX_TOKENS_PER_USER]
  )
}

/** Returns `null` when `token` is not registered to `userId`. */
export async function findSubscribedRegions(
  database: Queryable,
  userId: string,
  token: string
): Promise<RegionId[] | null> {
  const { rows } = await database.query<{ regions: RegionId[] }>(
    'SELECT regions FROM device_tokens WHERE token = $1 AND user_id = $2',
    [token, userId]
  )

  return rows[0]?.regions ?? null
}

type AlertContent = { title: string; body: string; details?: AlertDetails }

/** Inserts one alert per region, and links each advisory to the alert of its region. */
export async function insertAlerts(
  database: Queryable,
  regions: RegionId[],
  { title, body, details }: AlertContent
): Promise<void> {
  await database.query(
    `WITH new_alerts AS (
       INSERT INTO alerts (region, kind, title, body) SELECT unnest($1::text[]), $2, $3, $4 RETURNING id, region
     )
     INSERT INTO alert_advisories (advisory_id, alert_id)
     SELECT advisories.id, new_alerts.id FROM advisories JOIN new_alerts USING (region) WHERE advisories.id = ANY($5)
     ON CONFLICT (advisory_id) DO UPDATE SET alert_id = excluded.alert_id`,
    [regions, details?.kind, title, body, details?.advisoryIds]
  )
}

/** Oldest first. */
export async function listValidAlerts(database: Queryable, regions: RegionId[], currentTime: number): Promise<Alert[]> {
  const { rows } = await database.query<Alert>({
    name: 'list-valid-alerts',
    text: `SELECT * FROM (${VALID_ALERTS_QUERY}) AS valid_alerts WHERE region = ANY($2) ORDER BY "createdAt", id`,
    values: [new Date(currentTime), regions]
  })

  return rows
}

export async function deleteExpiredAlerts(database: Queryable, currentTime: number): Promise<void> {
  await database.query(`DELETE FROM alerts WHERE id NOT IN (SELECT id FROM (${VALID_ALERTS_QUERY}) AS valid_alerts)`, [
    new Date(currentTime)
  ])
}
