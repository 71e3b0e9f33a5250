import { diagnosticReportSchema } from '@chakara/domain/support/diagnostics'
import { DAY_MS } from '@chakara/domain/time/durations'
import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'
import { getSession } from '../auth/authentication'
import { parseJsonBody } from '../http/jsonBody'
import { createRateLimit } from '../http/rateLimit'
import { insertDiagnosticReport } from './queries'

export function createDiagnosticRouter({ pool, getCurrentTime }: AppDependencies): Router {
  const reportLimit = createRateLimit(pool, { errorCode: 'too_many_reports', maxCount: 50, windowMs: DAY_MS })
  const router = Router()

  router.post('/diagnostics', parseJsonBody(), async (request, response) => {
    const report = diagnosticReportSchema.parse(request.body)
    await reportLimit.consume(getSession(response).userId)
    await insertDiagnosticReport(pool, report, getCurrentTime())
    response.status(204).end()
  })

  return router
}
