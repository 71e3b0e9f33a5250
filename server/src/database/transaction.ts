import type { Pool, PoolClient } from 'pg'

import { isDatabaseOutageError } from './outageErrors'

/** Commits when `callback` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect()
  let isConnectionBroken = false
  try {
    await client.query('BEGIN')
    const result = await callback(client)
    await client.query('COMMIT')

    return result
  } catch (error) {
    // ROLLBACK on a stalled connection would wait for a second timeout. Closing the connection also rolls back.
    isConnectionBroken = isDatabaseOutageError(error as Error)
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true
      })
    }
    throw error
  } finally {
    client.release(isConnectionBroken)
  }
}
