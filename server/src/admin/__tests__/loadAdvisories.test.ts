import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { listEditorAdvisories } from '../../advisories/queries'
import { loadAdvisoriesCommand } from '../loadAdvisories'
import { buildLineString, writeCsvFile, writeGeoJsonFile } from './support/inputFiles'

const database = setUpTestDatabase()

const MUNAMBAM_LINE = buildLineString([75.8, 10.1], [75.8, 10.3])
const GOA_LINE = buildLineString([73.5, 15.2], [73.5, 15.4])

function loadAdvisories({ lines = [MUNAMBAM_LINE], validTo = '2027-01-09', tableRows, currentTime = TEST_TIME } = {}) {
  const commandArguments = [writeGeoJsonFile(...lines), '--valid-to', validTo]
  if (tableRows) commandArguments.push('--table', writeCsvFile('depth_m,latitude_dms,longitude_dms', ...tableRows))

  return loadAdvisoriesCommand.run(commandArguments, { pool: database.pool, currentTime })
}

function listAdvisories(status) {
  return listEditorAdvisories(database.pool, { status }, TEST_TIME)
}

describe('load-advisories', () => {
  it('creates a draft named after the nearest landing centre', async () => {
    await loadAdvisories()

    expect(await listAdvisories('draft')).toMatchObject([
      { type: 'pfz', region: 'kerala', title: 'Off Munambam', landingCentreName: 'Munambam', geometry: MUNAMBAM_LINE }
    ])
  })

  it('makes a draft valid from now until the end of the IST day', async () => {
    await loadAdvisories({ validTo: '2027-01-08' })

    expect(await listAdvisories('draft')).toMatchObject([
      { validFrom: '2027-01-08T04:00:00.000Z', validTo: '2027-01-08T18:29:59.999Z' }
    ])
  })

  it('prints a count per region', async () => {
    expect(await loadAdvisories({ lines: [MUNAMBAM_LINE, GOA_LINE] })).toContain(
      'Drafts added: 2\n  Goa: 1\n  Kerala: 1'
    )
  })

  it.each([
    ['the middle of the range 0.9 km away', ['30-34,10 12 0 N,75 48 30 E'], 32],
    ['no depth from 1.1 km away', ['30-34,10 12 0 N,75 48 36 E'], null],
    ['the median of three rows', ['900,10.15,75.8', '30,10.2,75.8', '40,10.25,75.8'], 40]
  ])('takes %s', async (_description, tableRows, expectedDepthM) => {
    await loadAdvisories({ tableRows })

    expect(await listAdvisories('draft')).toMatchObject([{ depthM: expectedDepthM }])
  })

  it.each([
    [{ validTo: '2027-01-07' }, '--valid-to 2027-01-07 is in the past'],
    [{ validTo: '09/01/2027' }, '--valid-to must be a date as YYYY-MM-DD, received "09/01/2027"'],
    [{ lines: [MUNAMBAM_LINE, null] }, 'feature 2'],
    [{ tableRows: ['30-34,75 48 0 E,10 12 0 N'] }, 'line 2: latitude_dms must be'],
    [{ tableRows: ['Aug-13,10 12 0 N,75 48 0 E'] }, 'line 2: depth_m must be']
  ])('stores nothing for invalid input %#', async (options, expectedMessage) => {
    await expect(loadAdvisories(options)).rejects.toThrow(expectedMessage)

    expect(await listAdvisories('draft')).toEqual([])
  })
})

describe('load-advisories with a line that is already stored', () => {
  it('stores a line once when the file repeats it', async () => {
    await loadAdvisories({ lines: [MUNAMBAM_LINE, MUNAMBAM_LINE] })

    expect(await listAdvisories('draft')).toHaveLength(1)
  })

  it('adds only the new lines of a file', async () => {
    await loadAdvisories({ lines: [MUNAMBAM_LINE] })

    const output = await loadAdvisories({ lines: [MUNAMBAM_LINE, GOA_LINE] })

    expect(output).toContain('Drafts added: 1\n  Goa: 1\nAlready loaded: 1 (0 updated)')
  })

  it('corrects validTo of a draft on the same day', async () => {
    await loadAdvisories({ validTo: '2027-01-19' })

    await loadAdvisories({ validTo: '2027-01-09' })

    expect(await listAdvisories('draft')).toMatchObject([{ validTo: '2027-01-09T18:29:59.999Z' }])
  })

  it('changes nothing on a later day', async () => {
    await loadAdvisories({ validTo: '2027-01-09' })
    const expectedDrafts = await listAdvisories('draft')

    await loadAdvisories({ validTo: '2027-01-10', currentTime: Date.parse('2027-01-09T04:00:00Z') })

    expect(await listAdvisories('draft')).toEqual(expectedDrafts)
  })

  it('reports that a published line keeps its validTo', async () => {
    await loadAdvisories({ validTo: '2027-01-09' })
    await database.pool.query("UPDATE advisories SET status = 'published'")

    expect(await loadAdvisories({ validTo: '2027-01-10' })).toContain('Valid until 2027-01-10 23:59 IST: 0 of 1')
  })

  it('does not restore a withdrawn line', async () => {
    await loadAdvisories()
    await database.pool.query("UPDATE advisories SET status = 'withdrawn'")

    await loadAdvisories({ validTo: '2027-01-10' })

    expect(await listAdvisories('draft')).toEqual([])
  })

  it.each(['draft', 'published'])('supplies the missing depth of a %s line', async status => {
    await loadAdvisories()
    await database.pool.query('UPDATE advisories SET status = $1', [status])

    await loadAdvisories({ tableRows: ['30-34,10.2,75.8'] })

    expect(await listAdvisories(status)).toMatchObject([{ depthM: 32 }])
  })

  it('keeps an edited title and depth', async () => {
    await loadAdvisories()
    await database.pool.query("UPDATE advisories SET title = 'Tuna ground', depth_m = 50")

    await loadAdvisories({ validTo: '2027-01-10', tableRows: ['30-34,10.2,75.8'] })

    expect(await listAdvisories('draft')).toMatchObject([{ title: 'Tuna ground', depthM: 50 }])
  })
})
