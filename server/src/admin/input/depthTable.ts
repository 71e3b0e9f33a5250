import { parseDecimal, type ParseResult } from '@chakara/domain/numbers/decimalParsing'
import { z } from 'zod'

import type { DepthPoint } from '../../advisories/zones'
import { createNumberCellSchema, latitudeCellSchema, longitudeCellSchema } from './cellSchemas'
import { readCsvTable } from './csvTable'

const RANGE_PATTERN = /^([\d.,]+) ?[-–] ?([\d.,]+)$/

/** Returns the middle of a range such as "30-35", or a single number. */
function parseDepth(text: string): ParseResult<string> {
  const [, minText = text, maxText = text] = RANGE_PATTERN.exec(text) ?? []
  const min = parseDecimal(minText)
  const max = parseDecimal(maxText)

  return min.error || max.error ? { error: 'not_a_depth' } : { value: (min.value + max.value) / 2 }
}

const depthRowSchema = z.object({
  latitude_dms: latitudeCellSchema,
  longitude_dms: longitudeCellSchema,
  depth_m: createNumberCellSchema({
    parseText: parseDepth,
    min: 0.5,
    max: 11_000,
    error: 'must be a depth in metres or a range such as 30-35'
  })
})

/** Reads the text table that INCOIS publishes with a day's PFZ lines. */
export async function readDepthTable(filePath: string): Promise<DepthPoint[]> {
  const rows = await readCsvTable(filePath, depthRowSchema)

  return rows.map(({ values }) => ({ lat: values.latitude_dms, lon: values.longitude_dms, depthM: values.depth_m }))
}
