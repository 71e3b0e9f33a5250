import { describe, expect, it, vi } from 'vitest'

import { resetRateLimit, setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()
const email = 'fisher@example.com'

function postCodeRequest(server, address = email) {
  return server.api.post('/auth/request-code').send({ email: address })
}

describe('POST /auth/request-code', () => {
  it('sends a 6-digit code to the trimmed, lower-case address', async () => {
    const server = await startTestServer(database)

    await postCodeRequest(server, '  Fisher@Example.COM ').expect(204)

    expect(server.emailSender.getLatestCode(email)).toMatch(/^\d{6}$/)
  })

  it.each([
    ['hi', 'Devanagari'],
    ['gu', 'Gujarati'],
    ['mr', 'Devanagari'],
    ['kn', 'Kannada'],
    ['ml', 'Malayalam'],
    ['ta', 'Tamil'],
    ['te', 'Telugu'],
    ['or', 'Oriya'],
    ['bn', 'Bengali']
  ])('sends the code for the language %s in the %s script', async (language, script) => {
    const { api, emailSender } = await startTestServer(database)

    await api.post('/auth/request-code').send({ email, language })

    expect(emailSender.sentEmails[0].text).toMatch(new RegExp(`^\\p{Script=${script}}.*: \\d{6}\\n`, 'u'))
  })

  it('stores an HMAC instead of the code', async () => {
    const server = await startTestServer(database)

    await server.requestCode(email)

    const { rows } = await database.pool.query('SELECT code_hmac FROM sign_in_codes')
    expect(rows).toEqual([{ code_hmac: expect.stringMatching(/^[0-9a-f]{64}$/) }])
  })

  it.each(['fisher', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'rejects the address %j',
    async address => {
      const server = await startTestServer(database)

      const response = await postCodeRequest(server, address).expect(400)

      expect(response.body.error).toEqual({ code: 'invalid_request', message: 'email: Invalid email address' })
    }
  )

  it('rejects a second request within 60 s', async () => {
    const server = await startTestServer(database)
    await server.requestCode(email)

    const response = await postCodeRequest(server).expect(429)

    expect(response.body.error.code).toBe('resend_too_soon')
    expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(60)
  })

  it('rejects the sixth code in an hour', async () => {
    const server = await startTestServer(database)
    for (let index = 0; index < 5; index++) {
      await server.requestCode(email)
      await resetRateLimit(database, 'resend_too_soon')
    }

    const response = await postCodeRequest(server).expect(429)

    expect(response.body.error.code).toBe('too_many_codes')
  })

  it('rejects request 301 from one IP address', async () => {
    const server = await startTestServer(database)
    await server.requestCode(email)
    await database.pool.query("UPDATE rate_limits SET points = 299 WHERE starts_with(key, 'too_many_requests')")
    await server.requestCode('request-300@example.com')

    const response = await postCodeRequest(server, 'request-301@example.com').expect(429)

    expect(response.body.error.code).toBe('too_many_requests')
  })

  it('shares the limits between two server instances', async () => {
    const [firstServer, secondServer] = [await startTestServer(database), await startTestServer(database)]
    await firstServer.requestCode(email)

    expect((await postCodeRequest(secondServer)).status).toBe(429)
  })

  it('responds 503 when the e-mail cannot be sent', async () => {
    const server = await startTestServer(database, { emailSender: { send: vi.fn().mockRejectedValue(new Error()) } })

    const response = await postCodeRequest(server).expect(503)

    expect(response.body.error.code).toBe('email_unavailable')
  })

  it('accepts an immediate retry after a failed send', async () => {
    const send = vi.fn().mockRejectedValueOnce(new Error())
    const server = await startTestServer(database, { emailSender: { send } })
    await postCodeRequest(server).expect(503)

    expect((await postCodeRequest(server)).status).toBe(204)
  })

  it('accepts an immediate retry when a second request arrived during the failed send', async () => {
    const server = await startTestServer(database)
    vi.spyOn(server.emailSender, 'send').mockImplementationOnce(async () => {
      await postCodeRequest(server)
      throw new Error('SMTP timeout')
    })
    await postCodeRequest(server).expect(503)

    expect((await postCodeRequest(server)).status).toBe(204)
  })

  it('keeps the previous code valid after a failed resend', async () => {
    const server = await startTestServer(database)
    const code = await server.requestCode(email)
    await resetRateLimit(database, 'resend_too_soon')
    vi.spyOn(server.emailSender, 'send').mockRejectedValue(new Error('SMTP timeout'))

    await postCodeRequest(server).expect(503)

    expect((await server.api.post('/auth/verify').send({ email, code })).status).toBe(200)
  })
})
