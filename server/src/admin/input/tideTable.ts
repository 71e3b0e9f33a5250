import { isDeepStrictEqual } from 'node:util'

import { parseDecimal } from '@chakara/domain/numbers/decimalParsing'
import { REGION_IDS } from '@chakara/domain/regions/regions'
import { TIDE_KINDS, type TideEvent } from '@chakara/domain/tides/tide'
import { z } from 'zod'

import { OperatorError } from '../../OperatorError'
import type { StationDetails, TideTable } from '../../tides/queries'
import { createNumberCellSchema, latitudeCellSchema, longitudeCellSchema, toSlug } from './cellSchemas'
import { type CsvRow, readCsvTable } from './csvTable'
import { detectDateOrder, timeCellSchema } from './timeCell'

const STATION_NAME_PATTERN = /^[\p{L}\p{N}]\P{Cc}{0,59}$/u

function createKeywordCellSchema<Keyword extends string>(keywords: readonly Keyword[]): z.ZodType<Keyword, string> {
  return z
    .string()
    .transform(toSlug)
    .pipe(z.literal(keywords, `must be one of ${keywords.join(', ')}`))
}

const tideRowSchema = z.object({
  station: z
    .string()
    .regex(STATION_NAME_PATTERN, 'must be 1 to 60 printable characters, starting with a letter or digit'),
  region: createKeywordCellSchema(REGION_IDS),
  lat: latitudeCellSchema,
  lon: longitudeCellSchema,
  time: timeCellSchema,
  kind: createKeywordCellSchema(TIDE_KINDS),
  height_m: createNumberCellSchema({
    parseText: parseDecimal,
    min: -5,
    max: 15,
    error: 'must be a number of metres from -5 to 15'
  })
})

/** Keeps one item per key, and rejects two rows that have the same key but different values. */
function removeDuplicates<Item>(rows: CsvRow<Item>[], getKey: (item: Item) => string): Item[] {
  const firstRowByKey = new Map<string, CsvRow<Item>>()
  for (const row of rows) {
    const key = getKey(row.values)
    const firstRow = firstRowByKey.get(key)
    if (!firstRow) {
      firstRowByKey.set(key, row)
    } else if (!isDeepStrictEqual(firstRow.values, row.values)) {
      throw new OperatorError(`${row.location}: ${key} has different values in ${firstRow.location}`)
    }
  }

  return [...firstRowByKey.values()].map(row => row.values)
}

/** Reads an official table, whose heights are above chart datum. */
export async function readTideTable(filePath: string, source: string): Promise<TideTable> {
  const rows = await readCsvTable(filePath, tideRowSchema)
  const dateOrder = detectDateOrder(rows)
  const stationNamesById = new Map<string, string>()
  const stationRows: CsvRow<StationDetails>[] = []
  const eventRows: CsvRow<TideEvent>[] = []
  for (const { values, location } of rows) {
    const { station, region, lat, lon, time, kind, height_m: heightM } = values
    const id = toSlug(station)
    // Names that differ only in letter case or punctuation denote one station, which keeps its first spelling.
    const name = stationNamesById.get(id) ?? station
    stationNamesById.set(id, name)
    stationRows.push({ location, values: { id, name, lat, lon, region } })
    eventRows.push({
      location,
      values: { stationId: id, time: time[dateOrder]!, kind, heightM, source, datum: 'chart_datum' }
    })
  }

  return {
    stations: removeDuplicates(stationRows, station => `station ${station.id}`),
    events: removeDuplicates(eventRows, event => `the event of ${event.stationId} at ${event.time}`),
    isOfficial: true
  }
}
