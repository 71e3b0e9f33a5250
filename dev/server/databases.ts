import { randomUUID } from 'node:crypto'

import { applyMigrations } from '@chakara/server/database/migrations'
import { checkDatabaseConnection } from '@chakara/server/database/pool'
import pg, { type QueryResult } from 'pg'

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/chakara_dev'

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL)
  url.pathname = databaseName

  return url.href
}

// CREATE DATABASE and DROP DATABASE need a connection to another database of the same server.
const MAINTENANCE_DATABASE_URL = buildDatabaseUrl('postgres')

export async function checkDatabaseServer(): Promise<void> {
  await checkDatabaseConnection(MAINTENANCE_DATABASE_URL)
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<QueryResult> {
  const client = new pg.Client(MAINTENANCE_DATABASE_URL)
  await client.connect()
  try {
    return await client.query(text, values)
  } finally {
    await client.end()
  }
}

/** Creates the database of `DEVELOPMENT_DATABASE_URL` when it is absent, and migrates it. */
export async function prepareDevelopmentDatabase(): Promise<void> {
  await checkDatabaseServer()
  const databaseName = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1))
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName])
  if (rowCount === 0) await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`)

  await applyMigrations(DEVELOPMENT_DATABASE_URL)
}

export type TemporaryDatabase = { databaseUrl: string; dropDatabase: () => Promise<void> }

/** Creates a migrated database with a unique name, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `chakara_test_${randomUUID().replaceAll('-', '')}`
  const databaseUrl = buildDatabaseUrl(databaseName)
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`)
  await applyMigrations(databaseUrl)

  return {
    databaseUrl,
    async dropDatabase() {
      await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`)
    }
  }
}
