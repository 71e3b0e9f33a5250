import { describe, expect, it } from 'vitest'

import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { EXPIRED_VALIDITY, startAdvisoryServer } from './support/advisoryServer'

const database = setUpTestDatabase()

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'

describe('POST /advisories/publish', () => {
  it('replaces the advisories in withdrawIds', async () => {
    const server = await startAdvisoryServer(database)
    const earlier = await server.publishAdvisory()
    const draft = await server.createDraft()

    await server.editor.api.post('/advisories/publish').send({ ids: [draft.id], withdrawIds: [earlier.id] })

    expect(await server.listRegion('kerala')).toMatchObject([{ id: draft.id }])
  })

  it('rolls back the publication and the withdrawal when send fails', async () => {
    const earlier = await (await startAdvisoryServer(database)).publishAdvisory()
    const createPushSender = () => ({ send: () => Promise.reject(new Error('send failed')) })
    const server = await startAdvisoryServer(database, { createPushSender })
    const draft = await server.createDraft()

    await server.editor.api.post('/advisories/publish').send({ ids: [draft.id], withdrawIds: [earlier.id] })

    expect(await server.listRegion('kerala')).toMatchObject([{ id: earlier.id }])
  })

  it('publishes nothing when one id is unknown', async () => {
    const server = await startAdvisoryServer(database)
    const ids = [(await server.createDraft()).id, UNKNOWN_ID]

    await server.editor.api.post('/advisories/publish').send({ ids }).expect(404)

    expect(await server.listRegion('kerala')).toEqual([])
  })

  it('rejects an id that is in both ids and withdrawIds', async () => {
    const server = await startAdvisoryServer(database)
    const ids = [(await server.createDraft()).id]

    expect((await server.editor.api.post('/advisories/publish').send({ ids, withdrawIds: ids })).status).toBe(400)
  })

  it('publishes a withdrawn advisory again', async () => {
    const server = await startAdvisoryServer(database)
    const { id } = await server.publishAdvisory()
    await server.withdrawIds([id])

    await server.publishIds([id])

    expect(await server.listRegion('kerala')).toMatchObject([{ id }])
  })
})

describe('alerts of a publication', () => {
  it('sends one alert per region and kind', async () => {
    const server = await startAdvisoryServer(database)
    const keralaZoneIds = [(await server.createDraft()).id, (await server.createDraft()).id].sort()
    const keralaWarning = await server.createDraft({ type: 'warning' })
    const goaZone = await server.createDraft({ region: 'goa' })

    await server.publishIds([...keralaZoneIds, keralaWarning.id, goaZone.id])

    expect(server.pushSender.sentPushes).toMatchObject([
      { regions: ['goa'], details: { kind: 'pfz', advisoryIds: [goaZone.id] } },
      { regions: ['kerala'], details: { kind: 'pfz', advisoryIds: keralaZoneIds } },
      { regions: ['kerala'], details: { kind: 'warning', advisoryIds: [keralaWarning.id] } }
    ])
  })

  it('names the kind and the region in the text', async () => {
    const server = await startAdvisoryServer(database)

    await server.publishAdvisory({ type: 'bloom', bloomSeverity: 'high', region: 'goa' })

    expect(server.pushSender.sentPushes).toMatchObject([
      { title: 'High algal bloom', body: 'See the affected area in Goa.' }
    ])
  })

  it.each([
    { type: 'bloom', bloomSeverity: 'moderate' },
    { type: 'current' },
    { type: 'tide_note' },
    { type: 'no_pfz', reason: 'cloud_cover' },
    EXPIRED_VALIDITY
  ])('sends no alert for %j', async overrides => {
    const server = await startAdvisoryServer(database)

    await server.publishAdvisory(overrides)

    expect(server.pushSender.sentPushes).toEqual([])
  })

  it('alerts once for 5 concurrent publications of one draft', async () => {
    const server = await startAdvisoryServer(database)
    const { id } = await server.createDraft()

    await Promise.all(Array.from({ length: 5 }, () => server.publishIds([id])))

    expect(server.pushSender.sentPushes).toHaveLength(1)
  })
})

describe('POST /advisories/withdraw', () => {
  it('discards a draft', async () => {
    const server = await startAdvisoryServer(database)
    const { id } = await server.createDraft()

    await server.withdrawIds([id])

    expect(await server.listAsEditor({ status: 'withdrawn' })).toMatchObject([{ id }])
  })

  it('withdraws nothing when one id is unknown', async () => {
    const server = await startAdvisoryServer(database)
    const ids = [(await server.publishAdvisory()).id, UNKNOWN_ID]

    await server.editor.api.post('/advisories/withdraw').send({ ids }).expect(404)

    expect(await server.listRegion('kerala')).toHaveLength(1)
  })
})
