import { beforeEach, describe, expect, it } from 'vitest'

import { buildCatch, buildId, buildTrip } from '../../../../domain/src/records/__tests__/builders'
import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()
let user

beforeEach(async () => {
  user = await (await startTestServer(database)).signInTestUser()
})

function buildMutation(overrides = {}) {
  return {
    collection: 'catches',
    id: buildId(1),
    updatedAt: '2027-01-08T03:00:00.000Z',
    record: buildCatch(),
    ...overrides
  }
}

function buildMutations(count, overrides) {
  return Array.from({ length: count }, (_, index) => buildMutation({ id: buildId(index), ...overrides }))
}

async function postSync(mutations = [], cursor = null) {
  return (await user.api.post('/sync').send({ cursor, mutations }).expect(200)).body
}

describe('POST /sync: push', () => {
  it('returns the stored record for an earlier mutation', async () => {
    await postSync([buildMutation({ updatedAt: '2027-01-08T03:00:00Z', record: buildCatch({ weightKg: 30 }) })])

    const { results } = await postSync([buildMutation({ updatedAt: '2027-01-08T02:00:00Z' })])

    expect(results).toMatchObject([
      { status: 'superseded', updatedAt: '2027-01-08T03:00:00.000Z', record: { weightKg: 30 } }
    ])
  })

  it('keeps the stored record when updatedAt is equal', async () => {
    await postSync([buildMutation({ record: buildCatch({ weightKg: 30 }) })])

    const { results } = await postSync([buildMutation({ record: buildCatch({ weightKg: 20 }) })])

    expect(results).toMatchObject([{ status: 'superseded', record: { weightKg: 30 } }])
  })

  it('returns the same result for a retry', async () => {
    const { results } = await postSync([buildMutation()])

    expect((await postSync([buildMutation()])).results).toEqual(results)
  })

  it('clamps a future updatedAt to the server time', async () => {
    const { results } = await postSync([buildMutation({ updatedAt: '2030-01-01T00:00:00Z' })])

    expect(results).toMatchObject([{ status: 'applied', updatedAt: '2027-01-08T04:00:00.000Z' }])
  })

  it.each([
    ['weightKg', 'too_small', { record: buildCatch({ weightKg: 0 }) }],
    ['notes', 'too_big', { record: buildCatch({ notes: 'x'.repeat(1001) }) }],
    ['species', 'invalid_value', { record: buildCatch({ species: 'a\0\ud800' }) }],
    ['record', 'invalid_value', { record: undefined }],
    ['updatedAt', 'invalid_value', { updatedAt: 'yesterday' }],
    ['id', 'invalid_value', { id: '\0' }],
    ['collection', 'invalid_value', { collection: 'users' }]
  ])('rejects %s as %s and applies the next mutation', async (field, code, overrides) => {
    const { results } = await postSync([buildMutation(overrides), buildMutation({ id: buildId(2) })])

    expect(results).toMatchObject([{ status: 'rejected', error: { field, code } }, { status: 'applied' }])
  })

  it('rejects a trip with 150,000 empty waypoints as too_big', async () => {
    const record = buildTrip({ waypoints: Array(150_000).fill({}) })

    const { results } = await postSync([buildMutation({ collection: 'trips', record })])

    expect(results[0].error).toMatchObject({ field: 'waypoints', code: 'too_big' })
  })

  it.each([
    ['501 mutations', 400, { mutations: buildMutations(501) }],
    ['a mutation that is not an object', 400, { mutations: [null] }],
    ['a cursor of 1e300', 400, { cursor: 1e300, mutations: [] }],
    ['no body', 400, undefined],
    ['a body over 512 KiB', 413, { mutations: ['x'.repeat(512 * 1024)] }]
  ])('refuses a request with %s', async (_description, status, body) => {
    expect((await user.api.post('/sync').send(body)).status).toBe(status)
  })
})

describe('POST /sync: pull', () => {
  it('returns the server time and no changes to a new user', async () => {
    expect(await postSync()).toEqual({
      results: [],
      changes: [],
      cursor: 0,
      hasMore: false,
      checkpointId: null,
      isReset: false,
      serverTime: '2027-01-08T04:00:00.000Z'
    })
  })

  it('returns only the changes after the cursor', async () => {
    const { cursor } = await postSync([buildMutation({ id: buildId(1) })])
    await postSync([buildMutation({ id: buildId(2), record: null })])

    expect((await postSync([], cursor)).changes).toEqual([buildMutation({ id: buildId(2), record: null })])
  })

  it('omits the records that the request pushed', async () => {
    await postSync([buildMutation({ collection: 'trips', id: buildId(1), record: buildTrip() })])

    const { changes } = await postSync([buildMutation({ collection: 'catches', id: buildId(1) })])

    expect(changes).toMatchObject([{ collection: 'trips' }])
  })

  it('returns every change once, in pages of at most 128 KiB', async () => {
    const mutations = buildMutations(100, { record: buildCatch({ notes: 'ച'.repeat(1000) }) })
    await postSync(mutations)

    const pages = [await postSync()]
    while (pages.at(-1).hasMore) pages.push(await postSync([], pages.at(-1).cursor))

    expect(pages.flatMap(page => page.changes)).toMatchObject(mutations)
    expect(Buffer.byteLength(JSON.stringify(pages[0].changes))).toBeLessThanOrEqual(128 * 1024)
  })

  it('restarts from the beginning when the cursor is ahead of the counter', async () => {
    await postSync([buildMutation({ id: buildId(9) })])

    expect(await postSync(buildMutations(5), 3)).toMatchObject({ isReset: true, changes: [{ id: buildId(9) }] })
  })

  it('skips no row while four writers push concurrently', async () => {
    const queue = buildMutations(200)
    const writers = Array.from({ length: 4 }, async () => {
      while (queue.length > 0) await postSync(queue.splice(0, 2))
    })
    const pulledIds = new Set()
    let cursor = null
    async function pullPage() {
      const page = await postSync([], cursor)
      for (const change of page.changes) pulledIds.add(change.id)
      cursor = page.cursor
    }

    while (queue.length > 0) await pullPage()
    await Promise.all(writers)
    await pullPage()

    expect(pulledIds.size).toBe(200)
  })
})
