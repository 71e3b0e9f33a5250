import { describe, expect, it } from 'vitest'

import { readTideTable } from '../input/tideTable'
import { TIDE_HEADER, writeCsvFile } from './support/inputFiles'

const KOCHI_ROW = 'Kochi,kerala,9.97,76.27,2027-01-25 14:05,low,0.3'

function readRows(...rows) {
  return readTideTable(writeCsvFile(TIDE_HEADER, ...rows), 'INCOIS')
}

async function readTimes(...times) {
  const { events } = await readRows(...times.map(time => `Kochi,kerala,9.97,76.27,"${time}",low,0.3`))

  return events.map(event => event.time)
}

describe('readTideTable', () => {
  it('reads display names, keywords in any case and decimal commas', async () => {
    const filePath = writeCsvFile(
      TIDE_HEADER.replaceAll(',', ';'),
      'Pamban Bridge;South Tamil Nadu;9,281;79,204;2027-01-25 14:05;LOW;-0,12'
    )

    expect(await readTideTable(filePath, 'INCOIS')).toMatchObject({
      stations: [{ id: 'pamban-bridge', name: 'Pamban Bridge', region: 'south-tamil-nadu', lat: 9.281, lon: 79.204 }],
      events: [{ stationId: 'pamban-bridge', kind: 'low', heightM: -0.12, source: 'INCOIS', datum: 'chart_datum' }]
    })
  })

  it('reads a number in exponent notation', async () => {
    expect((await readRows(KOCHI_ROW.replace('0.3', '3.0E-01'))).events).toMatchObject([{ heightM: 0.3 }])
  })

  it('treats Kochi and KOCHI as one station', async () => {
    expect((await readRows(KOCHI_ROW, KOCHI_ROW.toUpperCase())).stations).toMatchObject([{ name: 'Kochi' }])
  })

  it('keeps one of two identical rows', async () => {
    expect((await readRows(KOCHI_ROW, KOCHI_ROW)).events).toHaveLength(1)
  })

  it.each([
    ['Kochi', '', 'line 3: station must be'],
    ['kerala', 'cochin', 'line 3: region must be one of'],
    ['9.97,76.27', '76.27,9.97', 'line 3: lat must be a latitude inside the chart area (3 to 26), received "76.27"'],
    ['low', 'ebb', 'line 3: kind must be one of high, low'],
    ['0.3', '130', 'line 3: height_m must be a number of metres from -5 to 15, received "130"'],
    ['0.3', '', 'line 3: height_m must be a number'],
    ['9.97', '10.97', 'line 3: station kochi has different values'],
    ['0.3', '0.4', 'line 3: the event of kochi at 2027-01-25T08:35:00.000Z has different values']
  ])('rejects a second row with %j replaced by %j', async (value, replacement, expectedMessage) => {
    await expect(readRows(KOCHI_ROW, KOCHI_ROW.replace(value, replacement))).rejects.toThrow(expectedMessage)
  })
})

describe('the time column', () => {
  it.each([
    '2027-01-25T14:05:00+05:30',
    '2027-01-25 14:05:00+0530',
    '2027-01-25T03:35:00-05:00',
    '2027-01-25T08:35:00.000Z',
    '2027-01-25 08:35 UTC',
    '2027-01-25 14:05',
    '2027/1/25 14:05 IST',
    '25-01-2027 14:05',
    '25.01.2027 14:05',
    '1/25/2027 2:05 pm',
    '25-Jan-27 14:05',
    'January 25, 2027 2:05 PM'
  ])('reads %s', async time => {
    expect(await readTimes(time)).toEqual(['2027-01-25T08:35:00.000Z'])
  })

  it('reads 12:05 AM as five minutes after midnight', async () => {
    expect(await readTimes('2027-01-25 12:05 AM')).toEqual(['2027-01-24T18:35:00.000Z'])
  })

  it.each(['2027-01-25', '2027-02-30 14:05', '2027-01-25 14:05 AM', '2027-01-25 14:05 EST', '25/01/27 14:05'])(
    'rejects %s',
    async time => {
      await expect(readTimes(time)).rejects.toThrow('line 2: time must be a date and time')
    }
  )

  it.each([
    ['13/02/2027 14:05', '2027-02-03T08:35:00.000Z'],
    ['02/13/2027 14:05', '2027-03-02T08:35:00.000Z']
  ])('takes the order of 03/02/2027 from another row with %s', async (otherTime, expectedTime) => {
    expect((await readTimes('03/02/2027 14:05', otherTime))[0]).toBe(expectedTime)
  })

  it('names the first ambiguous line when no row determines the order', async () => {
    await expect(readTimes('02/02/2027 14:05', '03/02/2027 14:05')).rejects.toThrow(/line 3: .*"03\/02\/2027 14:05"/)
  })

  it('rejects a table that mixes both orders', async () => {
    await expect(readTimes('13/02/2027 14:05', '02/14/2027 14:05')).rejects.toThrow('ambiguous')
  })
})
