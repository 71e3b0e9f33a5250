import { formatIstTime, getIstDate } from '@chakara/domain/time/ist'
import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { listTideEvents, listTideStations } from '../../tides/queries'
import { loadTidesCommand } from '../loadTides'
import { predictTidesCommand } from '../predictTides'
import { TIDE_HEADER, writeCsvFile } from './support/inputFiles'

const database = setUpTestDatabase()

function loadKochiEvents(times, ...options) {
  const filePath = writeCsvFile(TIDE_HEADER, ...times.map(time => `Kochi,kerala,9.95,76.25,${time},low,0.3`))

  return loadTidesCommand.run([filePath, ...options], { pool: database.pool, currentTime: TEST_TIME })
}

function predictTides(days) {
  return predictTidesCommand.run(['--days', days], { pool: database.pool, currentTime: TEST_TIME })
}

function listKochiEvents() {
  return listTideEvents(database.pool, 'kochi', 0, Date.parse('2100-01-01'))
}

async function listKochiSourcesByDate() {
  return [...new Set((await listKochiEvents()).map(event => `${getIstDate(event.time)} ${event.source}`))]
}

const MIXED_SOURCES = ['2027-01-07 TICON-4', '2027-01-08 INCOIS', '2027-01-09 TICON-4']

describe('load-tides', () => {
  it('prints the count and the dates of each station', async () => {
    expect(await loadKochiEvents(['2027-01-09 02:00', '2027-01-08 01:00'])).toBe(
      'Events loaded: 2\n  Kochi: 2, from 2027-01-08 to 2027-01-09'
    )
  })

  it('adds nothing when a file is loaded twice', async () => {
    await loadKochiEvents(['2027-01-08 01:00'])

    await loadKochiEvents(['2027-01-08 01:00'])

    expect(await listKochiEvents()).toHaveLength(1)
  })

  it('replaces only the IST dates that a corrected table covers', async () => {
    await loadKochiEvents(['2027-01-07 23:50', '2027-01-08 00:10', '2027-01-09 00:20'])

    await loadKochiEvents(['2027-01-08 12:00'])

    expect((await listKochiEvents()).map(event => formatIstTime(event.time))).toEqual(['23:50', '12:00', '00:20'])
  })

  it('replaces predicted events on the dates that it covers', async () => {
    await predictTides('2')

    await loadKochiEvents(['2027-01-08 01:00'])

    expect(await listKochiSourcesByDate()).toEqual(MIXED_SOURCES)
  })

  it('stores the name in --source', async () => {
    await loadKochiEvents(['2027-01-08 01:00'], '--source', 'Survey of India')

    expect(await listKochiEvents()).toMatchObject([{ source: 'Survey of India' }])
  })

  it('stores nothing when the last row is invalid', async () => {
    await expect(loadKochiEvents(['2027-01-08 01:00', 'noon'])).rejects.toThrow('line 3')

    expect(await listKochiEvents()).toEqual([])
  })
})

describe('predict-tides', () => {
  it('creates the three bundled stations on the datum of their constants', async () => {
    await predictTides('1')

    expect(await listTideStations(database.pool, TEST_TIME)).toMatchObject(
      ['Kochi', 'Minicoy', 'Visakhapatnam'].map(name => ({ name, datum: 'lowest_astronomical_tide' }))
    )
  })

  it('skips the dates that have official events', async () => {
    await loadKochiEvents(['2027-01-08 01:00'])

    await predictTides('2')

    expect(await listKochiSourcesByDate()).toEqual(MIXED_SOURCES)
  })

  it('keeps the position of an official station', async () => {
    await loadKochiEvents(['2027-01-08 01:00'])

    await predictTides('1')

    expect((await listTideStations(database.pool, TEST_TIME))[0]).toMatchObject({ lat: 9.95, lon: 76.25 })
  })

  it('adds nothing when it runs twice', async () => {
    await predictTides('2')
    const expectedEvents = await listKochiEvents()

    await predictTides('2')

    expect(await listKochiEvents()).toEqual(expectedEvents)
  })

  it.each(['0', '1.5', '3651', 'many'])('rejects --days %s', async days => {
    await expect(predictTides(days)).rejects.toThrow(`--days must be an integer from 1 to 3650, received "${days}"`)
  })
})
