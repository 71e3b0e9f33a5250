import { describe, expect, it } from 'vitest'

import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { buildAdvisoryInput, startAdvisoryServer } from './support/advisoryServer'

const database = setUpTestDatabase()

describe('GET /advisories for a fisher', () => {
  it('returns every field of a published advisory', async () => {
    const server = await startAdvisoryServer(database)
    const input = buildAdvisoryInput({
      body: "ചാകര'; DROP TABLE advisories; --",
      depthM: 32.5,
      currentSpeedKn: 0.6,
      currentDirDeg: 160,
      bloomSeverity: 'low',
      reason: 'cloud_cover',
      landingCentreName: 'Munambam'
    })
    const { id } = await server.publishAdvisory(input)

    expect(await server.listRegion('kerala')).toEqual([
      { ...input, id, status: 'published', publishedBy: server.editor.userId, updatedAt: '2027-01-08T04:00:00.000Z' }
    ])
  })

  it('omits a draft', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft()

    expect(await server.listRegion('kerala')).toEqual([])
  })

  it('omits an advisory of another region', async () => {
    const server = await startAdvisoryServer(database)
    await server.publishAdvisory({ region: 'goa' })

    expect(await server.listRegion('kerala')).toEqual([])
  })

  it('includes an upcoming advisory', async () => {
    const server = await startAdvisoryServer(database)
    await server.publishAdvisory({ validFrom: '2027-02-01T00:00:00Z', validTo: '2027-02-02T00:00:00Z' })

    expect(await server.listRegion('kerala')).toHaveLength(1)
  })

  it.each([
    ['2027-01-11T00:00:00.000Z', 1],
    ['2027-01-11T00:00:00.001Z', 0]
  ])('at %s lists %i advisories that expired on 9 January at 00:00', async (currentTime, expectedCount) => {
    const server = await startAdvisoryServer(database)
    await server.publishAdvisory({ validTo: '2027-01-09T00:00:00Z' })
    server.clock.currentTime = Date.parse(currentTime)

    expect(await server.listRegion('kerala')).toHaveLength(expectedCount)
  })

  it('keeps an advisory without its author after the author is deleted', async () => {
    const server = await startAdvisoryServer(database)
    await server.publishAdvisory()
    await server.listRegion('kerala')

    await database.pool.query('DELETE FROM users WHERE id = $1', [server.editor.userId])

    expect(await server.listRegion('kerala')).toMatchObject([{ publishedBy: null }])
  })

  it.each(['', 'status=draft', 'region=kerala&status=draft'])('responds 403 to the query "%s"', async query => {
    const { fisher } = await startAdvisoryServer(database)

    expect((await fisher.api.get(`/advisories?${query}`)).status).toBe(403)
  })

  it.each(['region=atlantis', 'region=goa&region=kerala'])('responds 400 to the query "%s"', async query => {
    const { fisher } = await startAdvisoryServer(database)

    expect((await fisher.api.get(`/advisories?${query}`)).status).toBe(400)
  })
})

describe('GET /advisories for an editor', () => {
  it('returns all regions when region is omitted', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft({ region: 'kerala' })
    await server.createDraft({ region: 'goa' })

    expect(await server.listAsEditor({ status: 'draft' })).toMatchObject([{ region: 'goa' }, { region: 'kerala' }])
  })

  it('filters by region', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft({ region: 'kerala' })
    await server.createDraft({ region: 'goa' })

    expect(await server.listAsEditor({ status: 'draft', region: 'goa' })).toMatchObject([{ region: 'goa' }])
  })

  it('returns published advisories when status is omitted', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft()
    await server.publishAdvisory()

    expect(await server.listAsEditor({})).toMatchObject([{ status: 'published' }])
  })

  it('includes an unexpired draft that was saved a month ago', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft({ validTo: '2027-06-01T00:00:00Z' })
    server.clock.currentTime = Date.parse('2027-02-08T04:00:00Z')

    expect(await server.listAsEditor({ status: 'draft' })).toHaveLength(1)
  })

  it('includes a new draft whose validity ended a year ago', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft({ validFrom: '2026-01-08T00:00:00Z', validTo: '2026-01-09T00:00:00Z' })

    expect(await server.listAsEditor({ status: 'draft' })).toHaveLength(1)
  })

  it('omits a draft that expired and was last changed more than 48 hours ago', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft({ validTo: '2027-01-09T00:00:00Z' })
    server.clock.currentTime = Date.parse('2027-01-11T00:00:01Z')

    expect(await server.listAsEditor({ status: 'draft' })).toEqual([])
  })
})
