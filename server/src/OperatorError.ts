/** A failure that the operator can correct from the message alone, such as a missing variable or an invalid file. */
export class OperatorError extends Error {
  override name = 'OperatorError'
}

/** Prints an `OperatorError` without its stack trace and any other error in full, then exits with status 1. */
export function exitWithError(error: unknown): never {
  // oxlint-disable-next-line no-console
  console.error(error instanceof OperatorError ? error.message : error)
  process.exit(1)
}
