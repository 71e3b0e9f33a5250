import type { z } from 'zod'

import { createOptionalSchema, createTextSchema } from '../validation/primitives'

export const MAX_NOTES_LENGTH = 1000

/** The fields that sync assigns to every record. */
export type RecordMetadata = { id: string; updatedAt: string }

/** Outputs `null` for absent or blank text. */
export function createOptionalTextSchema(
  maxLength: number
): z.ZodPipe<z.ZodDefault<z.ZodNullable<z.ZodString>>, z.ZodTransform<string | null, string | null>> {
  return createOptionalSchema(createTextSchema(0, maxLength)).transform(text => text || null)
}

export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH)
