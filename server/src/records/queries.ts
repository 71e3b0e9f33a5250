import type { Collection, OwnedRecord } from '@chakara/domain/records/collections'
import type { Mutation, RecordVersion } from '@chakara/domain/records/syncProtocol'

import type { UserTransaction } from './userTransaction'

// A `Collection` is also the name of its table. It is one of three constants, never text from a request.

/** `record` is the content column. */
export type RecordRow = RecordVersion & { id: string }

export const RECORD_COLUMNS = 'id, updated_at AS "updatedAt", content AS record'

/** Returns `null` for a tombstone. */
export function toOwnedRecord({ id, updatedAt, record }: RecordRow, ownerId: string): OwnedRecord | null {
  return record && { id, ownerId, ...record, updatedAt }
}

/** Returns tombstones too. */
export async function findRecordRow(
  { client, userId }: UserTransaction,
  collection: Collection,
  id: string
): Promise<RecordRow | null> {
  const { rows } = await client.query<RecordRow>({
    name: `find-${collection}`,
    text: `SELECT ${RECORD_COLUMNS} FROM ${collection} WHERE owner_id = $1 AND id = $2`,
    values: [userId, id]
  })

  return rows[0] ?? null
}

/** Returns the rows after `afterId` in the order of their ids, without tombstones. */
export async function listRecordRows(
  { client, userId }: UserTransaction,
  collection: Collection,
  afterId: string | null,
  limit: number
): Promise<RecordRow[]> {
  const { rows } = await client.query<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM ${collection}
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR id > $2) AND content IS NOT NULL
     ORDER BY id LIMIT $3`,
    [userId, afterId, limit]
  )

  return rows
}

/**
 * Returns the stored `updatedAt`, or `null` when the existing row is as late as `mutation` and stays. A time after
 * `currentTime` is clamped to it, but remains later than that of the replaced row.
 */
export async function upsertLaterVersion(
  { client, userId }: UserTransaction,
  { collection, id, updatedAt, record }: Mutation,
  changeNumber: number,
  currentTime: number
): Promise<string | null> {
  const { rows } = await client.query<{ updatedAt: string }>({
    name: `upsert-${collection}`,
    text: `INSERT INTO ${collection} AS stored (owner_id, id, updated_at, change_number, content)
           VALUES ($1, $2, least($3::timestamptz, $4::timestamptz), $5, $6)
           ON CONFLICT (owner_id, id) DO UPDATE
           SET updated_at = greatest(excluded.updated_at, stored.updated_at + interval '1 millisecond'),
               change_number = excluded.change_number, format_version = excluded.format_version,
               content = excluded.content
           WHERE stored.updated_at < $3
           RETURNING updated_at AS "updatedAt"`,
    values: [userId, id, updatedAt, new Date(currentTime), changeNumber, record]
  })

  return rows[0]?.updatedAt ?? null
}
