import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'
import { storeTideTable } from '../queries'

const database = setUpTestDatabase()

const KOCHI = { id: 'kochi', name: 'Kochi', lat: 9.97, lon: 76.27, region: 'kerala' }
const OFFICIAL = { source: 'INCOIS', datum: 'chart_datum' }
const PREDICTED = { source: 'TICON-4', datum: 'lowest_astronomical_tide' }

async function storeEvents(provenance, times, station = KOCHI) {
  const events = times.map(time => ({ stationId: station.id, time, kind: 'low', heightM: -0.12, ...provenance }))
  await storeTideTable(database.pool, { stations: [station], events, isOfficial: provenance === OFFICIAL })
}

async function requestAsFisher(url) {
  const fisher = await (await startTestServer(database)).signInTestUser()

  return fisher.api.get(url)
}

describe('GET /tide-stations', () => {
  it('returns the source and datum of the next event', async () => {
    await storeEvents(OFFICIAL, ['2027-01-08T10:00:00Z'])
    await storeEvents(PREDICTED, ['2027-01-07T10:00:00Z', '2027-01-09T10:00:00Z'])

    const { body } = await requestAsFisher('/tide-stations')

    expect(body.stations).toEqual([{ ...KOCHI, ...OFFICIAL, lastEventTime: '2027-01-09T10:00:00.000Z' }])
  })

  it('returns the source and datum of the last event when all events are past', async () => {
    await storeEvents(PREDICTED, ['2026-11-29T10:00:00Z'])
    await storeEvents(OFFICIAL, ['2026-11-30T10:00:00Z'])

    expect((await requestAsFisher('/tide-stations')).body.stations).toMatchObject([OFFICIAL])
  })

  it('omits a station without events', async () => {
    await storeEvents(OFFICIAL, [])

    expect((await requestAsFisher('/tide-stations')).body.stations).toEqual([])
  })
})

describe('GET /tides', () => {
  it('returns the events from 00:00 to 23:59 IST', async () => {
    await storeEvents(OFFICIAL, [
      '2027-01-09T23:59:00+05:30',
      '2027-01-10T00:00:00+05:30',
      '2027-01-10T23:59:00+05:30',
      '2027-01-11T00:00:00+05:30'
    ])

    const { body } = await requestAsFisher('/tides?station=kochi&date=2027-01-10')

    expect(body.events.map(event => event.time)).toEqual(['2027-01-09T18:30:00.000Z', '2027-01-10T18:29:00.000Z'])
  })

  it('names the source and datum of each event', async () => {
    await storeEvents(OFFICIAL, ['2027-01-08T10:00:00Z'])
    await storeEvents(PREDICTED, ['2027-01-09T10:00:00Z'])

    const { body } = await requestAsFisher('/tides?station=kochi&date=2027-01-08&days=2')

    expect(body.events).toEqual([
      { stationId: 'kochi', time: '2027-01-08T10:00:00.000Z', kind: 'low', heightM: -0.12, ...OFFICIAL },
      { stationId: 'kochi', time: '2027-01-09T10:00:00.000Z', kind: 'low', heightM: -0.12, ...PREDICTED }
    ])
  })

  it('defaults date to the current IST date', async () => {
    await storeEvents(OFFICIAL, ['2027-01-07T10:00:00Z', '2027-01-08T10:00:00Z'])

    expect((await requestAsFisher('/tides?station=kochi')).body.events).toMatchObject([
      { time: '2027-01-08T10:00:00.000Z' }
    ])
  })

  it('returns no events when only another station has data for the date', async () => {
    await storeEvents(OFFICIAL, ['2027-01-07T10:00:00Z'])
    await storeEvents(OFFICIAL, ['2027-01-08T10:00:00Z'], { ...KOCHI, id: 'kollam' })

    expect((await requestAsFisher('/tides?station=kochi&date=2027-01-08')).body).toEqual({ events: [] })
  })

  it('responds station_not_found to an unknown station', async () => {
    expect((await requestAsFisher('/tides?station=atlantis')).body.error.code).toBe('station_not_found')
  })

  it.each(['', 'station=%00', 'station=kochi&date=2027-02-30', 'station=kochi&days=0', 'station=kochi&days=61'])(
    'responds 400 to the query "%s"',
    async query => {
      expect((await requestAsFisher(`/tides?${query}`)).status).toBe(400)
    }
  )
})
