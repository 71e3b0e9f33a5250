import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { createRegionListCache } from '../regionListCache'
import { startAdvisoryServer } from './support/advisoryServer'

const database = setUpTestDatabase()

const KERALA_URL = '/advisories?region=kerala'

/** Starts a server whose cache holds a Kerala list with one advisory. */
async function startServerWithCachedList() {
  const server = await startAdvisoryServer(database)
  const advisory = await server.publishAdvisory({ validTo: '2027-01-09T00:00:00Z' })
  const { etag } = (await server.fisher.api.get(KERALA_URL).expect(200)).headers

  return { server, advisory, etag }
}

describe('the region list cache', () => {
  it('reuses its entry after a change in another region', async () => {
    const { server } = await startServerWithCachedList()
    const cache = createRegionListCache(database.pool)
    const firstList = await cache.getList('kerala', TEST_TIME)

    await server.publishAdvisory({ region: 'goa' })

    expect(await cache.getList('kerala', TEST_TIME + 1000)).toBe(firstList)
  })

  it('shows a withdrawal by another instance on the next request', async () => {
    const { server, advisory } = await startServerWithCachedList()
    const otherInstance = await startAdvisoryServer(database)

    await otherInstance.withdrawIds([advisory.id])

    expect(await server.listRegion('kerala')).toEqual([])
  })

  it('moves an advisory between two cached lists when its region changes', async () => {
    const { server, advisory } = await startServerWithCachedList()
    await server.listRegion('goa')

    await server.editAdvisory(advisory, { region: 'goa' })

    expect(await server.listRegion('kerala')).toEqual([])
    expect(await server.listRegion('goa')).toMatchObject([{ id: advisory.id }])
  })

  it.each(["UPDATE advisories SET status = 'withdrawn'", 'DELETE FROM advisories', 'TRUNCATE advisories CASCADE'])(
    'is invalidated by %s',
    async statement => {
      const { server } = await startServerWithCachedList()

      await database.pool.query(statement)

      expect(await server.listRegion('kerala')).toEqual([])
    }
  )

  it('drops an advisory 48 hours after its expiry without any write', async () => {
    const { server } = await startServerWithCachedList()

    server.clock.currentTime = Date.parse('2027-01-11T00:00:01Z')

    expect(await server.listRegion('kerala')).toEqual([])
  })

  it('discards an entry that was built while the clock was ahead', async () => {
    const { server } = await startServerWithCachedList()
    server.clock.currentTime = Date.parse('2027-02-01T00:00:00Z')
    await server.listRegion('kerala')

    server.clock.currentTime = TEST_TIME

    expect(await server.listRegion('kerala')).toHaveLength(1)
  })
})

describe('GET /advisories with If-None-Match', () => {
  it('responds 304 to the ETag of another instance', async () => {
    const { etag } = await startServerWithCachedList()
    const otherInstance = await startAdvisoryServer(database)

    expect((await otherInstance.fisher.api.get(KERALA_URL).set('If-None-Match', etag)).status).toBe(304)
  })

  it('responds 304 after a draft is added', async () => {
    const { server, etag } = await startServerWithCachedList()
    await server.createDraft()

    expect((await server.fisher.api.get(KERALA_URL).set('If-None-Match', etag)).status).toBe(304)
  })

  it('responds 200 after a publication', async () => {
    const { server, etag } = await startServerWithCachedList()
    await server.publishAdvisory()

    expect((await server.fisher.api.get(KERALA_URL).set('If-None-Match', etag)).status).toBe(200)
  })
})

describe('GET /advisories with Accept-Encoding', () => {
  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined]
  ])('answers %s with Content-Encoding %s', async (acceptEncoding, expectedEncoding) => {
    const { server, advisory } = await startServerWithCachedList()

    const response = await server.fisher.api.get(KERALA_URL).set('Accept-Encoding', acceptEncoding)

    expect(response.headers['content-encoding']).toBe(expectedEncoding)
    expect(response.body.advisories).toMatchObject([{ id: advisory.id }])
  })
})
