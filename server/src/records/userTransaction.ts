import type { Pool, PoolClient } from 'pg'

import { runTransaction } from '../database/transaction'

/** A transaction in which row-level security restricts every statement to the rows of `userId`. */
export type UserTransaction = { client: PoolClient; userId: string }

export function runUserTransaction<Result>(
  pool: Pool,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>
): Promise<Result> {
  return runTransaction(pool, async client => {
    // With `true` as the third argument, `set_config` equals SET LOCAL: both settings end with the transaction.
    await client.query({
      name: 'set-record-owner',
      text: "SELECT set_config('role', get_record_role(), true), set_config('app.user_id', $1, true)",
      values: [userId]
    })

    return callback({ client, userId })
  })
}
