import { isAxiosError } from 'axios'

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined
}

/** Returns `error.code` of the response body. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError(error) ? error.response?.data?.error?.code : undefined
}

export type FailureKind = 'unreachable' | 'forbidden' | 'rateLimited' | 'rejected' | 'serverError'

/** Each kind has a message under `common.failure`. */
export function classifyFailure(error: unknown): FailureKind {
  const status = getErrorStatus(error)
  if (status === undefined) return isAxiosError(error) ? 'unreachable' : 'serverError'
  if (status === 403) return 'forbidden'
  if (status === 429) return 'rateLimited'

  return status < 500 ? 'rejected' : 'serverError'
}
