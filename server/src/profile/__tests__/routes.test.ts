import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()

const profileInput = {
  displayName: 'Anto',
  homeRegion: 'kerala',
  units: 'km',
  recordKeeping: false,
  disclaimerAcceptedAt: '2027-01-08T04:00:00.000Z'
}

async function signInNewUser() {
  return (await startTestServer(database)).signInTestUser()
}

describe('GET /profile', () => {
  it('returns the saved profile', async () => {
    const user = await signInNewUser()
    await user.api.put('/profile').send(profileInput).expect(200)

    expect((await user.api.get('/profile')).body).toMatchObject({ ...profileInput, userId: user.userId })
  })

  it('responds 404 when only another user has a profile', async () => {
    await (await signInNewUser()).api.put('/profile').send(profileInput).expect(200)

    const response = await (await signInNewUser()).api.get('/profile').expect(404)

    expect(response.body.error.code).toBe('profile_not_found')
  })
})

describe('PUT /profile', () => {
  async function putProfile(overrides) {
    return (await signInNewUser()).api.put('/profile').send({ ...profileInput, ...overrides })
  }

  it('defaults landingCentre to the default of homeRegion', async () => {
    const { body } = await putProfile({ homeRegion: 'gujarat' })

    expect(body.landingCentre).toEqual({ name: 'Veraval', lat: 20.905, lon: 70.378 })
  })

  it('ignores role', async () => {
    expect((await putProfile({ role: 'editor' })).body.role).toBe('fisher')
  })

  it.each(["'; DROP TABLE profiles; --", 'ആന്റോ'])('stores the name %j unchanged', async displayName => {
    expect((await putProfile({ displayName })).body.displayName).toBe(displayName)
  })

  it.each([
    ['displayName', 'A'],
    ['displayName', 'A'.repeat(41)],
    ['displayName', 'An\0to'],
    ['homeRegion', 'atlantis'],
    ['landingCentre', { name: 'Swapped', lat: 76.2, lon: 9.9 }],
    ['disclaimerAcceptedAt', null]
  ])('rejects %s %j and names the field', async (field, value) => {
    const response = await putProfile({ [field]: value })

    expect(response.status).toBe(400)
    expect(response.body.error.message).toContain(field)
  })
})
