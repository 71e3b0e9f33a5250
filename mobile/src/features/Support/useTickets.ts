import type { SupportTicket, TicketInput } from '@chakara/domain/support/ticket'
import { HOUR_MS } from '@chakara/domain/time/durations'
import { type RequestState, useRequestState } from '@hooks/useRequestState'
import { useSession } from '@hooks/useSession'
import { createStoredQuery, type StoredResponse } from '@infrastructure/cache/responseCache'
import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

type TicketsBody = { tickets: SupportTicket[] }

const bodySchema = z.object({ tickets: z.array(z.object({ id: z.string() })) })

export type TicketsResult = {
  /** Newest first, or `null` when they were never downloaded. */
  tickets: SupportTicket[] | null
  openDeletionTicket: SupportTicket | undefined
  receivedAt: number | null
  requestState: RequestState
  refresh: () => Promise<unknown>
  /** Needs the network, and rejects when the request fails. */
  createTicket: (input: TicketInput) => Promise<void>
}

export function useTickets(): TicketsResult {
  const session = useSession()
  const { api, queryClient } = session
  const query = createStoredQuery<TicketsBody>(session, {
    key: 'tickets',
    url: '/tickets',
    bodySchema,
    getExpiryTime: response => response.receivedAt + HOUR_MS
  })
  const result = useQuery({ ...query, refetchOnMount: 'always' })
  const tickets = result.data?.body.tickets ?? null

  async function createTicket(input: TicketInput): Promise<void> {
    const { data: ticket } = await api.post<SupportTicket>('/tickets', input)
    // The server answers a repeated request with the existing ticket.
    const otherTickets = tickets?.filter(({ id }) => id !== ticket.id) ?? []
    const body = { tickets: [ticket, ...otherTickets] }
    queryClient.setQueryData<StoredResponse<TicketsBody>>(query.queryKey, { body, etag: null, receivedAt: Date.now() })
    void result.refetch()
  }

  return {
    tickets,
    openDeletionTicket: tickets?.find(({ category, status }) => category === 'deletion' && status === 'open'),
    receivedAt: result.data?.receivedAt ?? null,
    requestState: useRequestState([result]),
    refresh: () => result.refetch(),
    createTicket
  }
}
