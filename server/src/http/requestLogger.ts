import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the route pattern instead of the URL, because paths and query strings contain record ids and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime)
      logger.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, durationMs },
        'Request completed'
      )
    })
    next()
  }
}
