import { z } from 'zod'

import { HOUR_MS } from '../time/durations'
import { createTextSchema } from '../validation/primitives'

const MAX_STACK_FRAME_COUNT = 30
const ERROR_NAME_PATTERN = /^[A-Za-z][\w ]{0,59}$/

// Hermes and V8 print a frame as "at name (file:line:column)".
const STACK_FRAME_PATTERN = /^at [ -~]{1,400}:\d{1,9}:\d{1,9}\)?$/

const deviceSchema = z.object({
  appVersion: createTextSchema(1, 20),
  platform: createTextSchema(1, 20),
  osVersion: createTextSchema(1, 20)
})

/** There is no field for the error message, because a message can quote a position or a record. */
const crashDetailsSchema = z.object({
  errorName: z.string().regex(ERROR_NAME_PATTERN),
  stackFrames: z.array(z.string().regex(STACK_FRAME_PATTERN)).max(MAX_STACK_FRAME_COUNT)
})
export type CrashDetails = z.infer<typeof crashDetailsSchema>

/** The body of `POST /diagnostics`. Unknown keys are discarded. */
export const diagnosticReportSchema = z.discriminatedUnion('kind', [
  deviceSchema.extend({ kind: z.literal('startup'), durationMs: z.number().min(0).max(HOUR_MS) }),
  deviceSchema.extend({ kind: z.literal('crash'), ...crashDetailsSchema.shape })
])
export type DiagnosticReport = z.infer<typeof diagnosticReportSchema>

/** Returns the name and the code locations of a thrown value, without its message. */
export function extractCrashDetails(error: unknown): CrashDetails {
  if (!(error instanceof Error)) return { errorName: 'UnknownError', stackFrames: [] }

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n')

  return {
    errorName: ERROR_NAME_PATTERN.test(error.name) ? error.name : 'UnknownError',
    stackFrames: stackLines
      .map(line => line.trim())
      .filter(line => STACK_FRAME_PATTERN.test(line))
      .slice(0, MAX_STACK_FRAME_COUNT)
  }
}
