import { REGION_IDS } from '@chakara/domain/regions/regions'
import { DAY_MS } from '@chakara/domain/time/durations'
import { getIstDate } from '@chakara/domain/time/ist'
import { setUpTestDatabase, TEST_TIME } from '@chakara/server/__tests__/support/testServer'
import { predictTidesCommand } from '@chakara/server/admin/predictTides'
import { listTideEvents, listTideStations } from '@chakara/server/tides/queries'
import { beforeEach, describe, expect, it } from 'vitest'

import { seedSampleTides } from '../tides'

const database = setUpTestDatabase()

function listAllEvents(stationId) {
  return listTideEvents(database.pool, stationId, 0, Date.parse('2100-01-01'))
}

describe('seedSampleTides', () => {
  beforeEach(() => seedSampleTides(database.pool, TEST_TIME))

  it('creates one station with the source "Sample data" in each region', async () => {
    const stations = await listTideStations(database.pool, TEST_TIME)

    expect(stations.map(({ region, source }) => [region, source]).sort()).toEqual(
      REGION_IDS.map(region => [region, 'Sample data']).sort()
    )
  })

  it('covers yesterday to 50 days ahead', async () => {
    const dates = (await listAllEvents('sample-kerala')).map(event => getIstDate(event.time))

    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-07', '2027-02-27'])
  })

  it('keeps highs and lows alternating after a second call on the next day', async () => {
    await seedSampleTides(database.pool, TEST_TIME + DAY_MS)

    const events = await listAllEvents('sample-kerala')

    expect(events.filter((event, index) => event.kind === events[index - 1]?.kind)).toEqual([])
  })

  it('does not change the events of a real station', async () => {
    await predictTidesCommand.run(['--days', '1'], { pool: database.pool, currentTime: TEST_TIME })
    const expectedEvents = await listAllEvents('kochi')

    await seedSampleTides(database.pool, TEST_TIME)

    expect(await listAllEvents('kochi')).toEqual(expectedEvents)
  })
})
