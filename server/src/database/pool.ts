import { SECOND_MS } from '@chakara/domain/time/durations'
import pg, { type Pool } from 'pg'
import type { Logger } from 'pino'

import { OperatorError } from '../OperatorError'

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<Pool, 'query'>

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS
const DEFAULT_STATEMENT_TIMEOUT_MS = 30 * SECOND_MS

const { DATE, TIMESTAMPTZ } = pg.types.builtins
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ)

// Rows hold times as ISO 8601 strings and dates as YYYY-MM-DD, like the domain types.
const types = new pg.TypeOverrides()
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString())
types.setTypeParser(DATE, (text: string) => text)

export function createPool(
  databaseUrl: string,
  logger: Logger,
  statementTimeoutMs: number = DEFAULT_STATEMENT_TIMEOUT_MS
): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // The client enforces this timeout, so it also ends a query whose server no longer responds.
    query_timeout: statementTimeoutMs + 2 * SECOND_MS,
    // Releases the locks of a transaction whose client is no longer reachable.
    idle_in_transaction_session_timeout: statementTimeoutMs,
    keepAlive: true,
    // A stalled server never confirms that a connection is closed, which would keep the process alive after shutdown.
    allowExitOnIdle: true,
    types
  })

  // An `error` event without a listener ends the process. The pool emits it for idle clients only, so each client
  // needs its own listener for the time during which it is checked out.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', error => logger.warn({ err: error }, 'PostgreSQL connection lost')))

  return pool
}

/** Throws an `OperatorError` that names the address, without the password, when no connection can be opened. */
export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  try {
    await client.connect()
    await client.end()
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user "${client.user}": ${message || code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL to its address: DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE'
    )
  }
}
