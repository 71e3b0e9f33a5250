import compression from 'compression'
import express, { type Express, type NextFunction, type Request, type Response } from 'express'

import { createAdvisoryRouter } from './advisories/routes'
import { createAlertRouter } from './alerts/routes'
import type { AppDependencies } from './AppDependencies'
import { createAuthenticationMiddleware } from './auth/authentication'
import { createAuthRouter } from './auth/routes'
import { createDiagnosticRouter } from './diagnostics/routes'
import { createHealthRouter } from './health/routes'
import { createErrorHandler } from './http/errorHandler'
import { HttpError } from './http/HttpError'
import { createRequestLogger } from './http/requestLogger'
import { createSecurityHeaderMiddleware } from './http/securityHeaders'
import { createProfileRouter } from './profile/routes'
import { createRecordRouter } from './records/routes'
import { createTicketRouter } from './tickets/routes'
import { createTideRouter } from './tides/routes'
import { createWeatherRouter } from './weather/routes'

/**
 * The HTTP caches of Android and iOS write responses to disk unencrypted. The phone keeps its own encrypted copies and
 * revalidates them with `If-None-Match`.
 */
function disableHttpCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store')
  next()
}

function rejectUnknownRoute(request: Request): never {
  throw new HttpError(404, 'not_found', `No route for ${request.method} ${request.path}`)
}

export function createApp(dependencies: AppDependencies): Express {
  const authenticate = createAuthenticationMiddleware(dependencies)
  const app = express()
  app.set('trust proxy', dependencies.trustProxy)

  app.use(createRequestLogger(dependencies.logger), createSecurityHeaderMiddleware(), compression(), disableHttpCaching)
  app.use(createHealthRouter(dependencies))
  app.use(createAuthRouter(dependencies, authenticate))

  app.use(authenticate)
  app.use(createAdvisoryRouter(dependencies))
  app.use(createWeatherRouter(dependencies))
  app.use(createTideRouter(dependencies))
  app.use(createRecordRouter(dependencies))
  app.use(createAlertRouter(dependencies))
  app.use(createProfileRouter(dependencies))
  app.use(createTicketRouter(dependencies))
  app.use(createDiagnosticRouter(dependencies))

  app.use(rejectUnknownRoute)
  app.use(createErrorHandler(dependencies.logger))

  return app
}
