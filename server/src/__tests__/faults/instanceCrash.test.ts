import { describe, expect, it } from 'vitest'

import { buildId, buildTrip, buildVessel } from '../../../../domain/src/records/__tests__/builders'
import { runTransaction } from '../../database/transaction'
import { createTestDevice } from '../../records/__tests__/support/testDevice'
import { startMixedLoad } from '../support/mixedLoad'
import { POLL_OPTIONS, startProductionServer } from '../support/productionServer'
import { setUpTestDatabase } from '../support/testServer'

const database = setUpTestDatabase()

const BLOCKED_TRIP_WRITES_QUERY = `
  SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE datname = current_database() AND relation = 'trips'::regclass AND NOT granted`

function startTwoInstances() {
  return Promise.all([startProductionServer(database), startProductionServer(database)])
}

/** Kills `instance` between the vessel and the trip of one push, and routes the returned device to `otherInstance`. */
async function killDuringSync(instance, otherInstance) {
  const loadBalancer = { url: instance.url, clock: { currentTime: Date.parse('2020-01-01T00:00:00Z') } }
  const device = createTestDevice(loadBalancer, await instance.signInByEmail('fisher@example.com'))
  device.engine.saveRecord('vessels', buildId(1), buildVessel())
  device.engine.saveRecord('trips', buildId(2), buildTrip())

  await runTransaction(database.pool, async client => {
    await client.query('LOCK trips IN SHARE MODE')
    const interruptedSync = device.sync()
    await expect.poll(async () => (await client.query(BLOCKED_TRIP_WRITES_QUERY)).rowCount, POLL_OPTIONS).toBe(1)
    instance.childProcess.kill('SIGKILL')
    expect(await interruptedSync).toBe(false)
  })
  loadBalancer.url = otherInstance.url

  return device
}

describe('SIGKILL of an instance during a sync', () => {
  it('affects neither acknowledged records nor the requests of another instance', async () => {
    const [instance, otherInstance] = await startTwoInstances()
    const [load, otherLoad] = [await startMixedLoad(database, instance), await startMixedLoad(database, otherInstance)]

    await killDuringSync(instance, otherInstance)
    const { lostIds } = await load.stopAndSummarize()
    await otherLoad.waitForOutcome('200')

    expect(lostIds).toEqual([])
    expect(await otherLoad.stopAndSummarize()).toEqual({ outcomes: ['200'], lostIds: [] })
  })

  it('lets the device complete the sync on another instance', async () => {
    const device = await killDuringSync(...(await startTwoInstances()))

    await device.sync()

    const { rows } = await database.pool.query('SELECT id FROM vessels UNION ALL SELECT id FROM trips ORDER BY id')
    expect(rows).toEqual([{ id: buildId(1) }, { id: buildId(2) }])
  })
})
