import { CHART_BOUNDS } from '@chakara/domain/geo/bounds'
import { parseLatitude, parseLongitude } from '@chakara/domain/geo/positionParsing'
import type { ParseResult } from '@chakara/domain/numbers/decimalParsing'
import { z } from 'zod'

const EXPONENT_NOTATION_PATTERN = /^[-+]?[\d.]+e[-+]\d+$/i

/** Converts "Port Blair" to "port-blair", and "Height (m)" to "height-m". */
export function toSlug(text: string): string {
  return (text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-')
}

type NumberCellOptions = { parseText: (text: string) => ParseResult<string>; min: number; max: number; error: string }

export function createNumberCellSchema({ parseText, min, max, error }: NumberCellOptions): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => (EXPONENT_NOTATION_PATTERN.test(text) ? Number(text) : parseText(text).value))
    .pipe(z.number(error).min(min, error).max(max, error))
}

const [west, south, east, north] = CHART_BOUNDS

export const latitudeCellSchema = createNumberCellSchema({
  parseText: parseLatitude,
  min: south,
  max: north,
  error: `must be a latitude inside the chart area (${south} to ${north})`
})

export const longitudeCellSchema = createNumberCellSchema({
  parseText: parseLongitude,
  min: west,
  max: east,
  error: `must be a longitude inside the chart area (${west} to ${east})`
})
