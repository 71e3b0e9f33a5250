import { truncateSync } from 'node:fs'

import { describe, expect, it } from 'vitest'
import { z } from 'zod'

import { readCsvTable } from '../input/csvTable'
import { writeTemporaryFile } from './support/inputFiles'

const rowSchema = z.object({ station: z.string(), height_m: z.string().regex(/^\d/, 'must be a number') })

async function readValues(content) {
  return (await readCsvTable(writeTemporaryFile('table.csv', content), rowSchema)).map(row => row.values)
}

describe('readCsvTable', () => {
  it.each([
    ['commas', 'station,height_m\nPort Blair,0.3'],
    ['semicolons', 'station;height_m\nPort Blair;0.3'],
    ['tabs and an empty cell', 'station\tnote\theight_m\nPort Blair\t\t0.3'],
    ['a byte order mark', '\ufeffstation,height_m\nPort Blair,0.3'],
    ['UTF-16', Buffer.from('\ufeffstation\theight_m\r\nPort Blair\t0.3\r\n', 'utf16le')],
    ['mixed line endings', 'station,height_m\r\nPort Blair,0.3\n'],
    ['a header in words', 'STATION,Height (m)\nPort Blair,0.3'],
    ['reordered and extra columns', 'height_m,note,station\n0.3,neap,Port Blair'],
    ['a title row', 'Tides, January 2027;\n\nstation;height_m\nPort Blair;0.3'],
    ['empty rows', 'station,height_m\n\n  \nPort Blair,0.3\n,\n'],
    ['quotes and semicolons', '"station";"height_m"\n"Port Blair";"0.3"'],
    ['extra white space', 'station , height_m\n Port\u00a0Blair , "0.3"']
  ])('reads a file with %s', async (_description, content) => {
    expect(await readValues(content)).toEqual([{ station: 'Port Blair', height_m: '0.3' }])
  })

  it.each([
    ['Tides\n\nstation,height_m\nKochi,n/a', 'table.csv, line 4: height_m must be a number, received "n/a"'],
    ['station,height_m\r\nKochi,0.3\r\nKochi\r\n', 'line 3: height_m must be a number, received ""'],
    ['station,height_m\nKochi,0,3', 'line 2: row has more values than the 2 columns of the header'],
    ['station,height_m,height_m\nKochi,0.3,0.4', 'line 1: column height_m occurs 2 times'],
    ['station,height_ft\nKochi,1', 'missing from the CSV header: height_m'],
    ['', 'missing from the CSV header: station, height_m'],
    ['station,height_m', 'no data rows follow the header'],
    ['station,height_m\n"Kochi,0.3', 'Quote Not Closed']
  ])('rejects %j', async (content, expectedMessage) => {
    await expect(readValues(content)).rejects.toThrow(expectedMessage)
  })

  it('names a file that does not exist', async () => {
    await expect(readCsvTable('absent.csv', rowSchema)).rejects.toThrow('Cannot read absent.csv')
  })

  it('rejects a file of more than 50 MB', async () => {
    const filePath = writeTemporaryFile('table.csv', '')
    truncateSync(filePath, 50_000_001)

    await expect(readCsvTable(filePath, rowSchema)).rejects.toThrow('exceeds the limit')
  })
})
