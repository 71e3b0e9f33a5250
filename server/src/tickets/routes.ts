import { ticketInputSchema } from '@chakara/domain/support/ticket'
import { DAY_MS } from '@chakara/domain/time/durations'
import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'
import { getSession } from '../auth/authentication'
import { parseJsonBody } from '../http/jsonBody'
import { createRateLimit } from '../http/rateLimit'
import { insertTicket, listTickets } from './queries'

export function createTicketRouter({ pool, getCurrentTime }: AppDependencies): Router {
  const ticketLimit = createRateLimit(pool, { errorCode: 'too_many_tickets', maxCount: 10, windowMs: DAY_MS })
  const router = Router()

  router.get('/tickets', async (_request, response) => {
    response.json({ tickets: await listTickets(pool, getSession(response).userId) })
  })

  router.post('/tickets', parseJsonBody(), async (request, response) => {
    const { userId } = getSession(response)
    const input = ticketInputSchema.parse(request.body)
    // A deletion request is never refused. A user has at most one that is open.
    if (input.category !== 'deletion') await ticketLimit.consume(userId)

    response.status(201).json(await insertTicket(pool, userId, input, getCurrentTime()))
  })

  return router
}
