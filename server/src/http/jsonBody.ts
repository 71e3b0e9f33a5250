import { json, type RequestHandler } from 'express'

import { HttpError } from './HttpError'

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024

/** Each route mounts its own parser, so that a large body is read only after authentication and authorisation. */
export function parseJsonBody(limitBytes: number = DEFAULT_BODY_LIMIT_BYTES): RequestHandler {
  const parseBody = json({ limit: limitBytes })

  return (request, response, next) => {
    if (!request.is('json')) {
      throw new HttpError(400, 'invalid_request', 'Request must have a body with Content-Type: application/json')
    }

    parseBody(request, response, next)
  }
}
