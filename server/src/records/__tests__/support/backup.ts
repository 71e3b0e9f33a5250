export const RECORD_TABLE_NAMES = ['vessels', 'trips', 'catches', 'sync_counters', 'sync_checkpoints']

/** Copies the user's rows, and returns the function that restores them. */
export async function createBackup(pool, userId) {
  const rowsByTable = new Map()
  for (const tableName of RECORD_TABLE_NAMES) {
    rowsByTable.set(tableName, (await pool.query(`SELECT * FROM ${tableName} WHERE owner_id = $1`, [userId])).rows)
  }

  return async function restoreBackup() {
    for (const [tableName, rows] of rowsByTable) {
      await pool.query(`DELETE FROM ${tableName} WHERE owner_id = $1`, [userId])
      await pool.query(`INSERT INTO ${tableName} SELECT * FROM jsonb_populate_recordset(NULL::${tableName}, $1)`, [
        JSON.stringify(rows)
      ])
    }
  }
}
