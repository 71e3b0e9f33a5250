import { MINUTE_MS } from '@chakara/domain/time/durations'
import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()

async function startTicketServer() {
  const server = await startTestServer(database)
  const user = await server.signInTestUser()

  return {
    clock: server.clock,
    userId: user.userId,
    postTicket: overrides => user.api.post('/tickets').send({ category: 'problem', message: 'No tides', ...overrides }),
    listTickets: async () => (await user.api.get('/tickets').expect(200)).body.tickets
  }
}

async function startAtTicketLimit() {
  const server = await startTicketServer()
  for (let index = 0; index < 10; index++) await server.postTicket({ message: `Problem ${index}` }).expect(201)

  return server
}

describe('POST /tickets', () => {
  it('creates an open ticket', async () => {
    const { postTicket, userId } = await startTicketServer()

    const { body } = await postTicket({ category: 'training', message: ' പരിശീലനം വേണം ' }).expect(201)

    expect(body).toEqual({
      id: expect.any(String),
      userId,
      category: 'training',
      message: 'പരിശീലനം വേണം',
      status: 'open',
      createdAt: '2027-01-08T04:00:00.000Z'
    })
  })

  it('accepts 1,000 characters of 3 bytes each', async () => {
    const { postTicket } = await startTicketServer()

    expect((await postTicket({ message: 'മ'.repeat(1000) })).status).toBe(201)
  })

  it.each([
    ['an unknown category', 'category', 'billing'],
    ['a blank message', 'message', '  '],
    ['a message of 1,001 characters', 'message', 'a'.repeat(1001)],
    ['a message with NUL', 'message', 'No\0tides']
  ])('rejects %s and names the field', async (_description, field, value) => {
    const { postTicket } = await startTicketServer()

    const response = await postTicket({ [field]: value }).expect(400)

    expect(response.body.error.message).toContain(field)
  })

  it('returns the open ticket when the same message is sent again', async () => {
    const { postTicket } = await startTicketServer()
    const { body: firstTicket } = await postTicket().expect(201)

    expect((await postTicket()).body).toEqual(firstTicket)
  })

  it('creates one ticket for concurrent deletion requests with different messages', async () => {
    const { postTicket, listTickets } = await startTicketServer()

    await Promise.all(['One', 'Two', 'Three'].map(message => postTicket({ category: 'deletion', message }).expect(201)))

    expect(await listTickets()).toMatchObject([{ category: 'deletion', status: 'open' }])
  })

  it('creates a new deletion ticket after the previous one was closed', async () => {
    const { postTicket } = await startTicketServer()
    const { body: firstTicket } = await postTicket({ category: 'deletion' })
    await database.pool.query('SELECT close_ticket($1)', [firstTicket.id])

    const { body: secondTicket } = await postTicket({ category: 'deletion' }).expect(201)

    expect(secondTicket.id).not.toBe(firstTicket.id)
  })

  it('rejects the eleventh ticket in a day', async () => {
    const { postTicket } = await startAtTicketLimit()

    const response = await postTicket().expect(429)

    expect(response.body.error.code).toBe('too_many_tickets')
  })

  it('accepts a deletion request from a user at the limit', async () => {
    const { postTicket } = await startAtTicketLimit()

    expect((await postTicket({ category: 'deletion' })).status).toBe(201)
  })
})

describe('GET /tickets', () => {
  it('lists the newest ticket first', async () => {
    const { postTicket, listTickets, clock } = await startTicketServer()
    await postTicket({ message: 'Older' })
    clock.currentTime += MINUTE_MS
    await postTicket({ message: 'Newer' })

    expect(await listTickets()).toMatchObject([{ message: 'Newer' }, { message: 'Older' }])
  })

  it('omits the tickets of another user', async () => {
    await (await startTicketServer()).postTicket().expect(201)

    expect(await (await startTicketServer()).listTickets()).toEqual([])
  })
})
