import { describe, expect, it } from 'vitest'

import { startDatabaseProxy } from '../support/databaseProxy'
import { startMixedLoad } from '../support/mixedLoad'
import { startProductionServer } from '../support/productionServer'
import { setUpTestDatabase } from '../support/testServer'

const database = setUpTestDatabase()

describe('a server under load', () => {
  it.each([
    ['closes and refuses connections', proxy => proxy.startOutage()],
    ['stops responding', proxy => proxy.startStall()]
  ])('recovers without losing a record after PostgreSQL %s', async (_description, startFault) => {
    const proxy = await startDatabaseProxy(database)
    const load = await startMixedLoad(database, await startProductionServer(proxy))

    startFault(proxy)
    await load.waitForOutcome('503 database_unavailable')
    proxy.endOutage()
    await load.waitForOutcome('200')

    expect(await load.stopAndSummarize()).toEqual({ outcomes: ['200', '503 database_unavailable'], lostIds: [] })
  })
})
