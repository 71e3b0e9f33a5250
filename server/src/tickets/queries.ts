import type { SupportTicket, TicketInput } from '@chakara/domain/support/ticket'

import type { Queryable } from '../database/pool'

const MAX_LISTED_TICKET_COUNT = 100
const TICKET_COLUMNS = 'id, user_id AS "userId", category, message, status, created_at AS "createdAt"'

/** Returns the user's open ticket instead of inserting when `input` repeats it, so a retry adds no ticket. */
export async function insertTicket(
  database: Queryable,
  userId: string,
  input: TicketInput,
  currentTime: number
): Promise<SupportTicket> {
  const { rows } = await database.query<SupportTicket>(
    `INSERT INTO support_tickets (user_id, category, message, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, deduplication_key) WHERE status = 'open' DO UPDATE SET status = 'open'
     RETURNING ${TICKET_COLUMNS}`,
    [userId, input.category, input.message, new Date(currentTime)]
  )

  return rows[0]!
}

/** Newest first. */
export async function listTickets(database: Queryable, userId: string): Promise<SupportTicket[]> {
  const { rows } = await database.query<SupportTicket>(
    `SELECT ${TICKET_COLUMNS} FROM support_tickets WHERE user_id = $1 ORDER BY created_at DESC, id LIMIT $2`,
    [userId, MAX_LISTED_TICKET_COUNT]
  )

  return rows
}
