import { DAY_MS } from '@chakara/domain/time/durations'
import { act, screen } from '@testing-library/react-native'
import { buildSyncResponse, ErrorResponse } from '@testSupport/fakeApi'
import { buildProfile, TEST_EMAIL, TEST_TIME, TEST_USER_ID } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { flushUpdates } from '@testSupport/userActions'

const OTHER_USER_ID = '33333333-3333-4333-8333-333333333333'
const catches = Array.from({ length: 40 }, () => ({ species: 'Squid', weightKg: 5, caughtAt: '2027-01-08T03:00:00Z' }))

/** Queues 40 catches offline, and reconnects on day 20 to a server that responds 401 with `errorCode`. */
async function reconnectWithRefusedToken(errorCode) {
  const app = await renderApp('/', { isOnline: false, records: { catches } })
  app.api.handlers['POST /sync'] = () => Promise.reject(new ErrorResponse(401, errorCode))
  await app.restart('/', { isOnline: true, currentTime: TEST_TIME + 20 * DAY_MS })

  return app
}

async function signInAndListUploads(app, userId) {
  app.api.requests = []
  app.api.handlers['POST /sync'] = ({ body }) => buildSyncResponse(body)
  const result = { userId, accessToken: 'new-token', profile: buildProfile({ userId }) }
  act(() => app.services.sessionStore.getState().startSession(TEST_EMAIL, result))
  await flushUpdates()

  return app.api.listRequests('POST /sync').flatMap(request => request.body.mutations)
}

function listStoredKeys({ services }) {
  return ['records', 'cache'].flatMap(name => services.openStorage(`${name}-${TEST_USER_ID}`).getAllKeys())
}

describe('a 401', () => {
  it('returns to sign-in', async () => {
    await reconnectWithRefusedToken('unauthenticated')

    expect(screen.getByText(/Please sign in again/)).toBeVisible()
  })

  it('uploads the 40 queued catches once after the same user signs in', async () => {
    const app = await reconnectWithRefusedToken('unauthenticated')

    expect(await signInAndListUploads(app, TEST_USER_ID)).toHaveLength(40)
  })

  it('uploads no queued catch under another account', async () => {
    const app = await reconnectWithRefusedToken('unauthenticated')

    expect(await signInAndListUploads(app, OTHER_USER_ID)).toEqual([])
  })

  it("erases the user's data when the code is account_deleted", async () => {
    const app = await reconnectWithRefusedToken('account_deleted')

    expect(screen.getByText('Your account and your data have been deleted.')).toBeVisible()
    expect(listStoredKeys(app)).toEqual([])
  })
})

describe('a session', () => {
  it('stays open after 100 days offline', async () => {
    const app = await renderApp('/')

    await app.restart('/', { isOnline: false, currentTime: TEST_TIME + 100 * DAY_MS })

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('refreshes its token once a day', async () => {
    const app = await renderApp('/')

    await app.restart('/', { currentTime: TEST_TIME + DAY_MS })
    await app.restart('/')

    expect(app.api.listRequests('POST /auth/refresh')).toHaveLength(1)
    expect(app.api.requests.at(-1).headers.Authorization).toBe('Bearer refreshed-token')
  })

  it('stores nothing from a response that arrives after sign-out', async () => {
    let sendResponse
    const app = await renderApp('/', {
      handlers: { 'GET /profile': () => new Promise(resolve => (sendResponse = resolve)) }
    })

    act(() => app.services.sessionStore.getState().signOut())
    sendResponse(buildProfile())
    await flushUpdates()

    expect(listStoredKeys(app)).toEqual([])
  })
})
