import { alertQuerySchema, deviceRegistrationSchema } from '@chakara/domain/alerts/alert'
import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'
import { getSession } from '../auth/authentication'
import { HttpError } from '../http/HttpError'
import { parseJsonBody } from '../http/jsonBody'
import { findSubscribedRegions, listValidAlerts } from './queries'

export function createAlertRouter({ pool, createPushSender, getCurrentTime }: AppDependencies): Router {
  const router = Router()

  router.put('/device-token', parseJsonBody(), async (request, response) => {
    const { token, regions } = deviceRegistrationSchema.parse(request.body)
    await createPushSender(pool, getSession(response).userId).register(token, regions)
    response.status(204).end()
  })

  // There is no cursor and no delivery state, so neither a lost response nor a late commit can skip an alert.
  router.get('/alerts', async (request, response) => {
    const { token } = alertQuerySchema.parse(request.query)
    const regions = await findSubscribedRegions(pool, getSession(response).userId, token)
    if (!regions) {
      throw new HttpError(404, 'device_token_not_found', 'token is not registered; register it with PUT /device-token')
    }

    response.json({ alerts: await listValidAlerts(pool, regions, getCurrentTime()) })
  })

  return router
}
