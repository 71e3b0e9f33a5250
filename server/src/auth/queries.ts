import type { Role } from '@chakara/domain/account/profile'
import { DAY_MS } from '@chakara/domain/time/durations'

import type { Queryable } from '../database/pool'
import { TOKEN_LIFETIME_MS, type TokenClaims } from './accessToken'

const MAX_ATTEMPTS_PER_CODE = 5

export async function upsertSignInCode(
  database: Queryable,
  email: string,
  codeHmac: string,
  expiresAt: number
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHmac, new Date(expiresAt)]
  )
}

/**
 * Returns false when `email` has no unexpired code with attempts left. The check and the increment are one statement,
 * so concurrent requests cannot exceed `MAX_ATTEMPTS_PER_CODE`.
 */
export async function consumeCodeAttempt(database: Queryable, email: string, currentTime: number): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $2 AND expires_at > $3`,
    [email, MAX_ATTEMPTS_PER_CODE, new Date(currentTime)]
  )

  return rowCount === 1
}

/** Returns true when `codeHmac` matched. The deletion makes the code single-use. */
export async function deleteMatchingCode(database: Queryable, email: string, codeHmac: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hmac = $2', [
    email,
    codeHmac
  ])

  return rowCount === 1
}

/** Creates the user when `email` is new. */
export async function insertSession(database: Queryable, email: string, currentTime: number): Promise<TokenClaims> {
  const { rows } = await database.query<TokenClaims>(
    `WITH account AS (
       INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id
     )
     INSERT INTO sessions (user_id, refreshed_at) SELECT id, $2 FROM account
     RETURNING id AS "sessionId", user_id AS "userId"`,
    [email, new Date(currentTime)]
  )

  return rows[0]!
}

export async function findSessionRole(database: Queryable, sessionId: string): Promise<Role | null> {
  const { rows } = await database.query<{ role: Role }>({
    name: 'find-session-role',
    text: 'SELECT role FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1',
    values: [sessionId]
  })

  return rows[0]?.role ?? null
}

export async function isUserDeleted(database: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM deleted_users WHERE user_id = $1', [userId])

  return rowCount === 1
}

/** Advances `refreshed_at` at most once a day and returns its value, or `null` when the session no longer exists. */
export async function refreshSession(
  database: Queryable,
  sessionId: string,
  currentTime: number
): Promise<string | null> {
  const { rows } = await database.query<{ refreshedAt: string }>(
    `UPDATE sessions SET refreshed_at = CASE WHEN refreshed_at <= $3 THEN $2 ELSE refreshed_at END
     WHERE id = $1 RETURNING refreshed_at AS "refreshedAt"`,
    [sessionId, new Date(currentTime), new Date(currentTime - DAY_MS)]
  )

  return rows[0]?.refreshedAt ?? null
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId])
}

export async function deleteExpiredSessions(database: Queryable, currentTime: number): Promise<void> {
  await database.query('DELETE FROM sessions WHERE refreshed_at < $1', [new Date(currentTime - TOKEN_LIFETIME_MS)])
}

export async function deleteExpiredSignInCodes(database: Queryable, currentTime: number): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [new Date(currentTime)])
}
