import { json, type RequestHandler } from 'express'

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024

/** Each route mounts its own parser, so that a large body is read only after authentication and authorisation. */
export function parseJsonBody(limitBytes: number = DEFAULT_BODY_LIMIT_BYTES): RequestHandler {
  return json({ limit: limitBytes })
}
