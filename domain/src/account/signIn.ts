import { z } from 'zod'

import { convertToLatinDigits } from '../numbers/decimalParsing'
import { languageCodeSchema } from './languages'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10
export const RESEND_INTERVAL_SECONDS = 60

export const emailSchema = z.string().trim().toLowerCase().max(254, { abort: true }).pipe(z.email())

/** Extracts the digits of a typed or pasted code, such as "123 456". */
export function normalizeSignInCode(text: string): string {
  return convertToLatinDigits(text).replace(/\D/g, '')
}

export const codeRequestSchema = z.object({ email: emailSchema, language: languageCodeSchema.default('en') })

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().max(32).transform(normalizeSignInCode)
})
