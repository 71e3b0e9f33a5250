import { runTransaction } from '../../database/transaction'

/** Runs one query with the privileges of support staff and returns its rows. */
export async function runSupportQuery(database, text, values) {
  return runTransaction(database.pool, async client => {
    await client.query('SET LOCAL ROLE chakara_support')

    return (await client.query(text, values)).rows
  })
}
