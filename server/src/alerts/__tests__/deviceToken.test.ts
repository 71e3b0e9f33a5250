import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'
import { createPostgresPushSender } from '../postgresPushSender'

const database = setUpTestDatabase()

async function signInNewUser() {
  return (await startTestServer(database, { createPushSender: createPostgresPushSender })).signInTestUser()
}

async function registerToken(user, token, regions = ['kerala']) {
  await user.api.put('/device-token').send({ token, regions }).expect(204)
}

async function listDeviceTokens() {
  return (await database.pool.query('SELECT token, user_id AS "userId", regions FROM device_tokens ORDER BY token'))
    .rows
}

describe('PUT /device-token', () => {
  it('replaces the regions of a registered token', async () => {
    const user = await signInNewUser()
    await registerToken(user, 'phone', ['kerala'])

    await registerToken(user, 'phone', ['goa', 'karnataka'])

    expect(await listDeviceTokens()).toMatchObject([{ token: 'phone', regions: ['goa', 'karnataka'] }])
  })

  it('moves a token to the user who registered it last', async () => {
    await registerToken(await signInNewUser(), 'phone')
    const secondUser = await signInNewUser()

    await registerToken(secondUser, 'phone')

    expect(await listDeviceTokens()).toMatchObject([{ token: 'phone', userId: secondUser.userId }])
  })

  it('keeps the 10 most recently registered tokens of a user', async () => {
    const user = await signInNewUser()

    for (const token of 'abcdefghijak') await registerToken(user, token)

    expect((await listDeviceTokens()).map(row => row.token)).toEqual([...'acdefghijk'])
  })

  it.each([
    { token: '', regions: [] },
    { token: 'a\0', regions: [] },
    { token: 'a'.repeat(201), regions: [] },
    { token: 'phone', regions: ['atlantis'] }
  ])('responds 400 to invalid body %#', async body => {
    const user = await signInNewUser()

    expect((await user.api.put('/device-token').send(body)).status).toBe(400)
  })
})

describe('GET /alerts', () => {
  it('responds 404 to the token of another user', async () => {
    await registerToken(await signInNewUser(), 'phone')

    const response = await (await signInNewUser()).api.get('/alerts?token=phone').expect(404)

    expect(response.body.error.code).toBe('device_token_not_found')
  })
})
