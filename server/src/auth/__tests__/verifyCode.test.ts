import { MINUTE_MS } from '@chakara/domain/time/durations'
import { describe, expect, it } from 'vitest'

import { resetRateLimit, setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()
const email = 'fisher@example.com'

function postCode(server, code) {
  return server.api.post('/auth/verify').send({ email, code })
}

async function postWrongCodes(server, code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000'

  return Promise.all(Array.from({ length: attemptCount }, () => postCode(server, wrongCode)))
}

async function startWithCode() {
  const server = await startTestServer(database)

  return { server, code: await server.requestCode(email) }
}

describe('POST /auth/verify', () => {
  it('returns a token and no profile for a new address', async () => {
    const { server, code } = await startWithCode()

    const { body } = await postCode(server, code).expect(200)

    expect(body).toEqual({ accessToken: expect.any(String), userId: expect.any(String), profile: null })
  })

  it('returns the same user at the next sign-in', async () => {
    const server = await startTestServer(database)
    const { userId } = await server.signInTestUser({ email })
    await resetRateLimit(database, 'resend_too_soon')

    expect((await server.signInTestUser({ email })).userId).toBe(userId)
  })

  it('accepts a code pasted with a space', async () => {
    const { server, code } = await startWithCode()

    expect((await postCode(server, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200)
  })

  it('rejects a wrong code', async () => {
    const { server, code } = await startWithCode()

    const [response] = await postWrongCodes(server, code, 1)

    expect(response.status).toBe(401)
    expect(response.body.error).toEqual({ code: 'invalid_code', message: 'Code invalid or expired' })
  })

  it('accepts a code only once', async () => {
    const { server, code } = await startWithCode()

    const responses = await Promise.all([postCode(server, code), postCode(server, code)])

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 401])
  })

  it('rejects a code after 10 minutes', async () => {
    const { server, code } = await startWithCode()
    server.clock.currentTime += 10 * MINUTE_MS

    expect((await postCode(server, code)).status).toBe(401)
  })

  it.each([
    [4, 200],
    [5, 401]
  ])('answers the correct code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
    const { server, code } = await startWithCode()
    await postWrongCodes(server, code, attemptCount)

    expect((await postCode(server, code)).status).toBe(expectedStatus)
  })

  it('compares only 5 of 100 concurrent attempts', async () => {
    const { server, code } = await startWithCode()

    await postWrongCodes(server, code, 100)

    const { rows } = await database.pool.query("SELECT points FROM rate_limits WHERE key LIKE 'too_many_failures%'")
    expect(rows).toEqual([{ points: 5 }])
  })

  it('rejects the correct code after 20 failures in a day', async () => {
    const server = await startTestServer(database)
    for (let index = 0; index < 4; index++) {
      await postWrongCodes(server, await server.requestCode(email), 5)
      await resetRateLimit(database, 'resend_too_soon')
    }

    const response = await postCode(server, await server.requestCode(email)).expect(429)

    expect(response.body.error.code).toBe('too_many_failures')
  })
})
