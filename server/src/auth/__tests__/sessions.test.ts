import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'
import { describe, expect, it } from 'vitest'

import { resetRateLimit, setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()

async function startWithUser() {
  const server = await startTestServer(database)

  return { server, user: await server.signInTestUser() }
}

describe('authentication', () => {
  it('rejects a token signed with another secret', async () => {
    const { user } = await startWithUser()
    const otherServer = await startTestServer(database, { tokenSecret: 'another-secret-with-32-characters' })

    expect((await otherServer.createApiClient(user.accessToken).post('/auth/refresh')).status).toBe(401)
  })

  it('rejects a malformed token', async () => {
    const server = await startTestServer(database)

    const response = await server.createApiClient('not.a.token').get('/profile').expect(401)

    expect(response.body.error.code).toBe('unauthenticated')
  })

  it.each([
    [89, 200],
    [90, 401]
  ])('answers a token that is %i days old with %i', async (ageDays, expectedStatus) => {
    const { server, user } = await startWithUser()
    server.clock.currentTime += ageDays * DAY_MS

    expect((await user.api.post('/auth/refresh')).status).toBe(expectedStatus)
  })
})

describe('POST /auth/refresh', () => {
  it('returns the same token within a day', async () => {
    const { server, user } = await startWithUser()
    server.clock.currentTime += 23 * HOUR_MS

    expect((await user.api.post('/auth/refresh')).body.accessToken).toBe(user.accessToken)
  })

  it('returns a token that is valid for another 90 days', async () => {
    const { server, user } = await startWithUser()
    server.clock.currentTime += 80 * DAY_MS
    const { body } = await user.api.post('/auth/refresh')
    server.clock.currentTime += 89 * DAY_MS

    expect((await server.createApiClient(body.accessToken).post('/auth/refresh')).status).toBe(200)
  })
})

describe('POST /auth/sign-out', () => {
  it('invalidates the token', async () => {
    const { user } = await startWithUser()

    await user.api.post('/auth/sign-out').expect(204)

    expect((await user.api.post('/auth/refresh')).status).toBe(401)
  })

  it('keeps the session of another device', async () => {
    const { server, user } = await startWithUser()
    await resetRateLimit(database, 'resend_too_soon')
    const otherDevice = await server.signInTestUser({ email: user.email })

    await user.api.post('/auth/sign-out').expect(204)

    expect((await otherDevice.api.post('/auth/refresh')).status).toBe(200)
  })
})
