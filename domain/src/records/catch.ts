import { z } from 'zod'

import { latitudeSchema, longitudeSchema } from '../geo/position'
import { createOptionalSchema, createTextSchema, timestampSchema, uuidSchema } from '../validation/primitives'
import { notesSchema, type RecordMetadata } from './commonFields'

export const MAX_SPECIES_LENGTH = 80
export const MAX_CATCH_WEIGHT_KG = 5000
export const MAX_FISH_COUNT = 1_000_000

export const catchInputSchema = z
  .object({
    tripId: createOptionalSchema(uuidSchema),
    species: createTextSchema(1, MAX_SPECIES_LENGTH),
    weightKg: z.number().positive().max(MAX_CATCH_WEIGHT_KG),
    count: createOptionalSchema(z.int().min(1).max(MAX_FISH_COUNT)),
    caughtAt: timestampSchema,
    lat: createOptionalSchema(latitudeSchema),
    lon: createOptionalSchema(longitudeSchema),
    notes: notesSchema
  })
  .refine(({ lat, lon }) => lat !== null || lon === null, { path: ['lat'], error: 'is required when lon is set' })
  .refine(({ lat, lon }) => lon !== null || lat === null, { path: ['lon'], error: 'is required when lat is set' })
export type CatchInput = z.input<typeof catchInputSchema>
export type Catch = z.output<typeof catchInputSchema> & RecordMetadata
