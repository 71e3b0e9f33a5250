import { describeValidationError } from '@chakara/domain/validation/primitives'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { ZodError } from 'zod'

import { isDatabaseOutageError } from '../database/outageErrors'
import { HttpError } from './HttpError'

/** Express and its body parser set `status` on the errors that a request causes, and `limit` on status 413. */
type MiddlewareError = Error & { status?: number; limit?: number; code?: unknown }

// The SQLSTATE codes of a foreign key violation and a deadlock. Either occurs when an account is deleted during one of
// its requests.
const CONFLICT_ERROR_CODES = new Set<unknown>(['23503', '40P01'])

function toHttpError(error: MiddlewareError): HttpError {
  if (error instanceof HttpError) return error
  if (error instanceof ZodError) return new HttpError(400, 'invalid_request', describeValidationError(error))
  if (error.status === 413) return new HttpError(413, 'body_too_large', `Request body exceeds ${error.limit} bytes`)
  if (error.status && error.status < 500) return new HttpError(error.status, 'invalid_request', error.message)
  if (CONFLICT_ERROR_CODES.has(error.code)) return new HttpError(409, 'conflict', 'Concurrent write conflict; retry')
  if (isDatabaseOutageError(error)) return new HttpError(503, 'database_unavailable', 'PostgreSQL is unavailable')

  return new HttpError(500, 'internal_error', 'Internal server error')
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: MiddlewareError, _request, response, _next) => {
    const { status, code, message, retryAfterSeconds } = toHttpError(error)
    if (status >= 500 || code === 'conflict') logger.error({ err: error }, 'Request failed')
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds))

    response.status(status).json({ error: { code, message } })
  }
}
