import { describe, expect, it } from 'vitest'

import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { buildAdvisoryInput, EXPIRED_VALIDITY, startAdvisoryServer } from './support/advisoryServer'

const database = setUpTestDatabase()

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'

describe('POST /advisories', () => {
  it('creates a draft even when the body has another status', async () => {
    const server = await startAdvisoryServer(database)

    const draft = await server.createDraft({ status: 'published' })

    expect(await server.listAsEditor({ status: 'draft' })).toEqual([draft])
  })

  it('creates one draft when a request with an id is repeated', async () => {
    const server = await startAdvisoryServer(database)
    await server.createDraft({ id: UNKNOWN_ID })

    await server.createDraft({ id: UNKNOWN_ID })

    expect(await server.listAsEditor({ status: 'draft' })).toMatchObject([{ id: UNKNOWN_ID }])
  })

  it('stores a warning without geometry', async () => {
    const server = await startAdvisoryServer(database)

    await server.createDraft({ type: 'warning', geometry: undefined })

    expect(await server.listAsEditor({ status: 'draft' })).toMatchObject([{ type: 'warning', geometry: null }])
  })

  it('stores a line of 1000 vertices at full precision', async () => {
    const server = await startAdvisoryServer(database)
    const coordinates = Array.from({ length: 1000 }, (_, index) => [75 + index / 3001, 10 + index / 7001])

    await server.createDraft({ geometry: { type: 'LineString', coordinates } })

    expect(await server.listAsEditor({ status: 'draft' })).toMatchObject([{ geometry: { coordinates } }])
  })

  it.each([
    ['validTo', { validTo: '2027-01-07T00:00:00Z' }],
    ['validFrom', { validFrom: 'yesterday' }],
    ['geometry', { geometry: null }],
    ['geometry', { geometry: { type: 'Point', coordinates: [10.1, 75.8] } }],
    ['reason', { type: 'no_pfz' }],
    ['title', { title: 'Off\0' }],
    ['depthM', { depthM: 1e300 }]
  ])('names %s in the 400 response to %j', async (field, overrides) => {
    const { editor } = await startAdvisoryServer(database)

    const response = await editor.api.post('/advisories').send(buildAdvisoryInput(overrides)).expect(400)

    expect(response.body.error.message).toContain(field)
  })
})

describe('PUT /advisories/:id', () => {
  it('shows the edit of a published advisory to fishers', async () => {
    const server = await startAdvisoryServer(database)

    const edited = await server.editAdvisory(await server.publishAdvisory(), { depthM: 45 })

    expect(await server.listRegion('kerala')).toEqual([{ ...edited, depthM: 45 }])
  })

  it('leaves a withdrawn advisory withdrawn', async () => {
    const server = await startAdvisoryServer(database)
    const advisory = await server.publishAdvisory()
    await server.withdrawIds([advisory.id])

    expect((await server.editAdvisory(advisory, { status: 'published' })).status).toBe('withdrawn')
  })

  it.each([
    [{ title: 'Tuna ground' }, null],
    [{ depthM: 45 }, 'Munambam']
  ])('after the change %j has landingCentreName %j', async (changes, expectedName) => {
    const server = await startAdvisoryServer(database)
    const draft = await server.createDraft({ title: 'Off Munambam', landingCentreName: 'Munambam' })

    expect((await server.editAdvisory(draft, changes)).landingCentreName).toBe(expectedName)
  })

  it.each([
    [UNKNOWN_ID, 404],
    ['42', 400]
  ])('answers the id %s with %i', async (id, expectedStatus) => {
    const { editor } = await startAdvisoryServer(database)

    expect((await editor.api.put(`/advisories/${id}`).send(buildAdvisoryInput())).status).toBe(expectedStatus)
  })
})

describe('alerts of an edit', () => {
  it('alerts when a published bloom is raised to high', async () => {
    const server = await startAdvisoryServer(database)
    const bloom = await server.publishAdvisory({ type: 'bloom', bloomSeverity: 'moderate' })

    await server.editAdvisory(bloom, { bloomSeverity: 'high' })

    expect(server.pushSender.sentPushes).toMatchObject([{ details: { kind: 'high_bloom', advisoryIds: [bloom.id] } }])
  })

  it('alerts the new region of a published advisory', async () => {
    const server = await startAdvisoryServer(database)

    await server.editAdvisory(await server.publishAdvisory({ region: 'kerala' }), { region: 'goa' })

    expect(server.pushSender.sentPushes).toMatchObject([{ regions: ['kerala'] }, { regions: ['goa'] }])
  })

  it('alerts when an expired validity is extended', async () => {
    const server = await startAdvisoryServer(database)

    await server.editAdvisory(await server.publishAdvisory(EXPIRED_VALIDITY), { validTo: '2027-01-10T00:00:00Z' })

    expect(server.pushSender.sentPushes).toHaveLength(1)
  })

  it('does not alert again for a change of text', async () => {
    const server = await startAdvisoryServer(database)

    await server.editAdvisory(await server.publishAdvisory(), { body: 'Corrected text' })

    expect(server.pushSender.sentPushes).toHaveLength(1)
  })

  it('does not alert for a draft', async () => {
    const server = await startAdvisoryServer(database)

    await server.editAdvisory(await server.createDraft(), { type: 'warning' })

    expect(server.pushSender.sentPushes).toEqual([])
  })
})
