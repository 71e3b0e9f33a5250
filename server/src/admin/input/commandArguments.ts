import type { z } from 'zod'

import { OperatorError } from '../../OperatorError'

export function getFilePath(positionals: string[]): string {
  const [filePath] = positionals
  if (filePath === undefined || positionals.length > 1) {
    throw new OperatorError(`Expected 1 file argument, received ${positionals.length}`)
  }

  return filePath
}

/** `requirement` starts the error message, for example "--days must be an integer". */
export function parseOption<Value>(text: string | undefined, schema: z.ZodType<Value>, requirement: string): Value {
  const result = schema.safeParse(text)
  if (!result.success) throw new OperatorError(`${requirement}, received ${JSON.stringify(text) ?? 'no value'}`)

  return result.data
}
