import { describe, expect, it } from 'vitest'

import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { startAdvisoryServer } from '../../advisories/__tests__/support/advisoryServer'
import { runTransaction } from '../../database/transaction'
import { createPostgresPushSender } from '../postgresPushSender'
import { deleteExpiredAlerts } from '../queries'

const database = setUpTestDatabase()

/** Starts a server whose fisher is subscribed to Kerala. */
async function startAlertServer() {
  const server = await startAdvisoryServer(database, { createPushSender: createPostgresPushSender })
  const token = `phone-of-${server.fisher.userId}`
  await server.fisher.api.put('/device-token').send({ token, regions: ['kerala'] })

  async function fetchAlerts() {
    return (await server.fisher.api.get('/alerts').query({ token }).expect(200)).body.alerts
  }

  return { ...server, fetchAlerts }
}

describe('GET /alerts', () => {
  it('returns the alert of a publication', async () => {
    const server = await startAlertServer()

    const { id } = await server.publishAdvisory()

    expect(await server.fetchAlerts()).toMatchObject([
      { region: 'kerala', kind: 'pfz', advisoryIds: [id], title: 'New fishing zone', body: 'Open the map for Kerala.' }
    ])
  })

  it('omits a region without a subscription', async () => {
    const server = await startAlertServer()

    await server.publishAdvisory({ region: 'goa' })

    expect(await server.fetchAlerts()).toEqual([])
  })

  it('repeats an alert with the same id', async () => {
    const server = await startAlertServer()
    await server.publishAdvisory()

    const [alert] = await server.fetchAlerts()

    expect(await server.fetchAlerts()).toMatchObject([{ id: alert.id }])
  })

  it('returns one alert on both instances after both publish the same draft', async () => {
    const [first, second] = [await startAlertServer(), await startAlertServer()]
    const { id } = await first.createDraft()

    await Promise.all([first.publishIds([id]), second.publishIds([id])])

    expect(await first.fetchAlerts()).toHaveLength(1)
    expect(await second.fetchAlerts()).toEqual(await first.fetchAlerts())
  })

  it('returns an alert that commits after a newer alert was fetched', async () => {
    const server = await startAlertServer()
    const zone = await (await startAdvisoryServer(database)).publishAdvisory()

    await runTransaction(database.pool, async client => {
      const pushSender = createPostgresPushSender(client, server.editor.userId)
      await pushSender.send(['kerala'], 'New fishing zone', '', { kind: 'pfz', advisoryIds: [zone.id] })
      await server.publishAdvisory({ type: 'warning' })
      await server.fetchAlerts()
    })

    expect(await server.fetchAlerts()).toMatchObject([{ kind: 'pfz' }, { kind: 'warning' }])
  })

  it('omits a withdrawn advisory from advisoryIds', async () => {
    const server = await startAlertServer()
    const [withdrawn, remaining] = [await server.createDraft(), await server.createDraft()]
    await server.publishIds([withdrawn.id, remaining.id])

    await server.withdrawIds([withdrawn.id])

    expect(await server.fetchAlerts()).toMatchObject([{ advisoryIds: [remaining.id] }])
  })

  it('omits an alert whose advisories are all withdrawn', async () => {
    const server = await startAlertServer()

    await server.withdrawIds([(await server.publishAdvisory()).id])

    expect(await server.fetchAlerts()).toEqual([])
  })

  it('omits an alert whose advisories are all expired', async () => {
    const server = await startAlertServer()
    await server.publishAdvisory({ validTo: '2027-01-09T00:00:00Z' })

    server.clock.currentTime = Date.parse('2027-01-09T00:00:01Z')

    expect(await server.fetchAlerts()).toEqual([])
  })

  it.each([{ bloomSeverity: 'low' }, { region: 'goa' }])(
    'omits a high bloom alert after the edit %j',
    async changes => {
      const server = await startAlertServer()

      await server.editAdvisory(await server.publishAdvisory({ type: 'bloom', bloomSeverity: 'high' }), changes)

      expect(await server.fetchAlerts()).toEqual([])
    }
  )

  it('replaces the alert of a republished advisory with a new alert', async () => {
    const server = await startAlertServer()
    const { id } = await server.publishAdvisory()
    const [firstAlert] = await server.fetchAlerts()
    await server.withdrawIds([id])

    await server.publishIds([id])

    expect(await server.fetchAlerts()).toEqual([expect.not.objectContaining({ id: firstAlert.id })])
  })

  it.each([
    ['2027-01-07T04:00:00Z', [{ title: 'Harbour closed', kind: null, advisoryIds: [] }]],
    ['2027-01-07T03:59:59Z', []]
  ])('returns an alert without details for 24 hours: created at %s', async (createdAt, expectedAlerts) => {
    const server = await startAlertServer()
    await createPostgresPushSender(database.pool, server.editor.userId).send(['kerala'], 'Harbour closed', '')

    await database.pool.query('UPDATE alerts SET created_at = $1', [createdAt])

    expect(await server.fetchAlerts()).toMatchObject(expectedAlerts)
  })
})

describe('deleteExpiredAlerts', () => {
  it('deletes only the alerts without a valid advisory', async () => {
    const server = await startAlertServer()
    await server.publishAdvisory({ type: 'pfz', validTo: '2027-01-09T00:00:00Z' })
    await server.publishAdvisory({ type: 'warning', validTo: '2027-01-12T00:00:00Z' })

    await deleteExpiredAlerts(database.pool, Date.parse('2027-01-10T00:00:00Z'))

    expect((await database.pool.query('SELECT kind FROM alerts')).rows).toEqual([{ kind: 'warning' }])
  })
})
