import { randomUUID } from 'node:crypto'

import { type Collection, COLLECTIONS } from '@chakara/domain/records/collections'

import { createUnauthenticatedError } from '../auth/authentication'
import { RECORD_COLUMNS, type RecordRow } from './queries'
import type { UserTransaction } from './userTransaction'

const FOREIGN_KEY_VIOLATION = '23503'

export type SyncCounter = { lastChangeNumber: number; checkpointId: string | null }
type ChangeRow = RecordRow & { collection: Collection; changeNumber: number }

// pg returns bigint as a string and float8 as a number, which is exact up to 2^53.

export async function getSyncCounter({ client, userId }: UserTransaction): Promise<SyncCounter> {
  const { rows } = await client.query<SyncCounter>({
    name: 'get-sync-counter',
    text: `SELECT last_change_number::float8 AS "lastChangeNumber", last_checkpoint_id AS "checkpointId"
           FROM sync_counters WHERE owner_id = $1`,
    values: [userId]
  })

  return rows[0] ?? { lastChangeNumber: 0, checkpointId: null }
}

export async function hasCheckpoint({ client, userId }: UserTransaction, checkpointId: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM sync_checkpoints WHERE owner_id = $1 AND id = $2', [
    userId,
    checkpointId
  ])

  return rowCount === 1
}

/** Adds a checkpoint, locks the user's counter until the transaction ends, and returns the first reserved number. */
export async function reserveChangeNumbers({ client, userId }: UserTransaction, count: number): Promise<number> {
  const checkpointId = randomUUID()
  // This insertion locks the `users` row first, as an account deletion does, so that the two cannot deadlock.
  await client
    .query('INSERT INTO sync_checkpoints (owner_id, id) VALUES ($1, $2)', [userId, checkpointId])
    .catch(error => {
      throw error.code === FOREIGN_KEY_VIOLATION ? createUnauthenticatedError() : error
    })
  const { rows } = await client.query<{ firstChangeNumber: number }>(
    `INSERT INTO sync_counters AS counter (owner_id, last_change_number, last_checkpoint_id) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id) DO UPDATE SET last_change_number = counter.last_change_number + $2, last_checkpoint_id = $3
     RETURNING (last_change_number - $2 + 1)::float8 AS "firstChangeNumber"`,
    [userId, count, checkpointId]
  )

  return rows[0]!.firstChangeNumber
}

// The ORDER BY and LIMIT in each branch let it stop early on its (owner_id, change_number) index.
const CHANGE_BRANCHES = COLLECTIONS.map(
  collection => `(
    SELECT '${collection}' AS collection, ${RECORD_COLUMNS}, change_number::float8 AS "changeNumber" FROM ${collection}
    WHERE owner_id = $1 AND change_number > $2 AND change_number <= $3 AND '${collection}/' || id <> ALL ($4)
    ORDER BY change_number LIMIT $5
  )`
)

type ChangeFilter = {
  cursor: number
  lastChangeNumber: number
  excludedRecords: { collection: string; id: string }[]
  limit: number
}

export async function listChangeRows(
  { client, userId }: UserTransaction,
  { cursor, lastChangeNumber, excludedRecords, limit }: ChangeFilter
): Promise<ChangeRow[]> {
  const excludedKeys = excludedRecords.map(({ collection, id }) => `${collection}/${id}`)
  const { rows } = await client.query<ChangeRow>(
    `${CHANGE_BRANCHES.join(' UNION ALL ')} ORDER BY "changeNumber" LIMIT $5`,
    [userId, cursor, lastChangeNumber, excludedKeys, limit]
  )

  return rows
}
