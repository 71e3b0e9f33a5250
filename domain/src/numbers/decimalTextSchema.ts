import { z } from 'zod'

import { parseDecimal } from './decimalParsing'

/**
 * Converts the text of a number field to a number, or to `null` when it is empty. Pipe the result into the field's
 * domain schema. The message of an issue is the `DecimalErrorCode`.
 */
export const decimalTextSchema = z.string().transform((text, context): unknown => {
  const { value, error } = parseDecimal(text)
  if (error && error !== 'empty') context.addIssue(error)

  return value ?? null
})
