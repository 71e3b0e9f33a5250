import { z } from 'zod'

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u

/** PostgreSQL `text` and `jsonb` reject NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text)
}

/** Every free-text field uses this schema. The length limits apply after trimming. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate')
}

const yearRangeCheck = z.refine<string>(text => text >= '1970' && text < '2200', {
  error: 'year must be from 1970 to 2199',
  abort: true
})

/** An ISO 8601 time with a zone, normalised to UTC with milliseconds so that string order equals time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString())
  .check(yearRangeCheck)

/** A calendar date as YYYY-MM-DD. */
export const dateSchema = z.iso.date().check(yearRangeCheck)

/** Lower case, as PostgreSQL returns it. */
export const uuidSchema = z.guid().toLowerCase()

/** Accepts an absent value or `null`, and outputs `null` for both. */
export function createOptionalSchema<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null)
}

const MAX_DESCRIBED_ISSUE_COUNT = 10

/** Returns one line that names each invalid field, for API responses and logs. */
export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_DESCRIBED_ISSUE_COUNT)
    .map(issue => (issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message))
    .join('; ')
}
