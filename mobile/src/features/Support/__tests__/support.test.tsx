import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, selectOption, typeText } from '@testSupport/userActions'

function buildTicket(overrides) {
  return {
    id: randomUUID(),
    category: 'problem',
    message: 'No tides',
    status: 'open',
    createdAt: '2027-01-08T04:00:00.000Z',
    ...overrides
  }
}

async function renderWithTickets(url, tickets = []) {
  const handlers = {
    'GET /tickets': () => ({ tickets }),
    'POST /tickets': ({ body }) => {
      tickets.unshift(buildTicket(body))

      return tickets[0]
    }
  }

  return { app: await renderApp(url, { handlers }), tickets }
}

async function sendMessage(message) {
  await typeText('Message', message)
  await pressControl('Send request')
}

describe('the support form', () => {
  it('sends the category and the trimmed message', async () => {
    const { tickets } = await renderWithTickets('/settings/support')
    await selectOption('What do you need?', 'Training')

    await sendMessage(' For 12 boats ')

    expect(tickets).toMatchObject([{ category: 'training', message: 'For 12 boats' }])
  })

  it('confirms a request and lists it even when the list cannot be downloaded', async () => {
    const { app } = await renderWithTickets('/settings/support')
    app.api.handlers['GET /tickets'] = () => Promise.reject(new ErrorResponse(503, 'database_unavailable'))

    await sendMessage('No tides')

    expect(screen.getByText('Request received')).toBeVisible()
    expect(screen.getByText('No tides')).toBeVisible()
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  it.each([
    ['a blank message', '  '],
    ['1001 characters', 'a'.repeat(1001)]
  ])('refuses %s', async (_description, message) => {
    await renderWithTickets('/settings/support')

    await sendMessage(message)

    expect(screen.getByText('Write a message of up to 1000 letters.')).toBeVisible()
  })

  it('keeps the message when the request fails', async () => {
    await renderApp('/settings/support', { isOnline: false })

    await sendMessage('No tides')

    expect(screen.getByText(/^Could not reach Chakara/)).toBeVisible()
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('No tides')
  })
})

describe('the tickets', () => {
  it('show their stored status offline', async () => {
    const { app } = await renderWithTickets('/settings/support', [buildTicket({ status: 'closed' })])

    await app.restart('/settings/support', { isOnline: false })

    expect(screen.getByText('Closed')).toBeVisible()
  })

  it('are not shown as empty when they were never downloaded', async () => {
    await renderApp('/settings/support', { isOnline: false })

    expect(screen.getByText('Your requests could not be loaded.')).toBeVisible()
  })

  it('are counted in Settings while they are open', async () => {
    await renderWithTickets('/settings', [buildTicket({ status: 'open' }), buildTicket({ status: 'closed' })])

    expect(screen.getByText('1 open')).toBeVisible()
  })
})

describe('a deletion request', () => {
  it('is not sent when the confirmation is cancelled', async () => {
    const { app, tickets } = await renderWithTickets('/settings/deletion')
    app.services.requestConfirmation.mockResolvedValue(false)

    await pressControl('Request deletion')

    expect(tickets).toEqual([])
  })

  it('made on 8 January is due on 7 February', async () => {
    await renderWithTickets('/settings/deletion')

    await pressControl('Request deletion')

    expect(screen.getByText(/will be deleted by 7 Feb\./)).toBeVisible()
  })

  it('still shows "Request received" after a restart offline', async () => {
    const { app } = await renderWithTickets('/settings/deletion')
    await pressControl('Request deletion')

    await app.restart('/settings/deletion', { isOnline: false })

    expect(screen.getByText('Request received')).toBeVisible()
  })

  it('can be made again after support has closed it', async () => {
    await renderWithTickets('/settings/deletion', [buildTicket({ category: 'deletion', status: 'closed' })])

    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeVisible()
  })
})
