import { z } from 'zod'

import { createTextSchema } from '../validation/primitives'

export const TICKET_CATEGORIES = ['onboarding', 'training', 'problem', 'deletion'] as const
export type TicketCategory = (typeof TICKET_CATEGORIES)[number]

export const MAX_TICKET_MESSAGE_LENGTH = 1000

/** The body of `POST /tickets`. */
export const ticketInputSchema = z.object({
  category: z.enum(TICKET_CATEGORIES),
  message: createTextSchema(1, MAX_TICKET_MESSAGE_LENGTH)
})
export type TicketInput = z.infer<typeof ticketInputSchema>

/** `POST /tickets` responds with one ticket, and `GET /tickets` with `{ tickets }`, newest first. */
export type SupportTicket = TicketInput & { id: string; userId: string; status: 'open' | 'closed'; createdAt: string }
