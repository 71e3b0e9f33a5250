import { DAY_MS } from '@chakara/domain/time/durations'
import { getIstDate } from '@chakara/domain/time/ist'
import { beforeEach, expect, it } from 'vitest'

import { setUpTestDatabase, startTestServer, TEST_TIME } from '../../../server/src/__tests__/support/testServer'
import { seedSampleRecords } from '../records'

const database = setUpTestDatabase()
let user

beforeEach(async () => {
  user = await (await startTestServer(database)).signInTestUser()
  await seedSampleRecords(database.pool, user.userId, TEST_TIME)
})

async function listRecords(collection) {
  return (await user.api.get(`/${collection}`)).body.records
}

it('creates one planned and one cancelled trip beside the completed ones', async () => {
  const statuses = (await listRecords('trips')).map(trip => trip.status)

  expect(statuses.filter(status => status !== 'completed')).toEqual(['planned', 'cancelled'])
})

it('creates catches in each of the last six months', async () => {
  const months = new Set((await listRecords('catches')).map(record => getIstDate(record.caughtAt).slice(0, 7)))

  expect([...months]).toEqual(['2027-01', '2026-12', '2026-11', '2026-10', '2026-09', '2026-08'])
})

it('links the trips to the two vessels', async () => {
  const vesselIds = new Set((await listRecords('trips')).map(trip => trip.vesselId))

  expect([...vesselIds]).toEqual((await listRecords('vessels')).map(vessel => vessel.id))
})

it('moves the planned trip instead of adding one when called a day later', async () => {
  await seedSampleRecords(database.pool, user.userId, TEST_TIME + DAY_MS)

  const plannedTrips = (await listRecords('trips')).filter(trip => trip.status === 'planned')

  expect(plannedTrips.map(trip => getIstDate(trip.plannedStart))).toEqual(['2027-01-10'])
})
