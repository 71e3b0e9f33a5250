import { z } from 'zod'

/** ISO 639-1 codes. */
export const LANGUAGE_CODES = ['en', 'hi', 'gu', 'mr', 'kn', 'ml', 'ta', 'te', 'or', 'bn'] as const

export const languageCodeSchema = z.enum(LANGUAGE_CODES)
export type LanguageCode = z.infer<typeof languageCodeSchema>
