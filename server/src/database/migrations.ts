import { readdir } from 'node:fs/promises'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

import { OperatorError } from '../OperatorError'
import type { Queryable } from './pool'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {}
  })

  return migrations.map(migration => migration.name)
}

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const { rowCount } = await database.query("SELECT WHERE to_regclass('schema_migrations') IS NOT NULL")
  if (rowCount === 0) return []

  const { rows } = await database.query<{ name: string }>('SELECT name FROM schema_migrations')

  return rows.map(row => row.name)
}

/** Throws an `OperatorError` that names the pending migrations, if there are any. */
export async function checkMigrationsApplied(database: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(database)
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name))
  if (pendingNames.length > 0) {
    throw new OperatorError(
      `Pending migrations: ${pendingNames.join(', ')}.\nApply them with: npm run admin -- migrate`
    )
  }
}
