import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the route pattern instead of the URL, because paths and query strings contain record ids and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.once('close', () => {
      const { method, route } = request
      const durationMs = Math.round(performance.now() - startTime)
      if (response.writableFinished) {
        logger.info({ method, route: route?.path, status: response.statusCode, durationMs }, 'Request completed')
      } else {
        logger.info({ method, route: route?.path, durationMs }, 'Request aborted')
      }
    })
    next()
  }
}
