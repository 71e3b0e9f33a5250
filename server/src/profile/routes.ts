import { profileInputSchema } from '@chakara/domain/account/profile'
import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'
import { getSession } from '../auth/authentication'
import { HttpError } from '../http/HttpError'
import { parseJsonBody } from '../http/jsonBody'
import { findProfile, upsertProfile } from './queries'

export function createProfileRouter({ pool }: AppDependencies): Router {
  const router = Router()

  router.get('/profile', async (_request, response) => {
    const profile = await findProfile(pool, getSession(response).userId)
    if (!profile) throw new HttpError(404, 'profile_not_found', 'The user has no profile; create it with PUT /profile')

    response.json(profile)
  })

  router.put('/profile', parseJsonBody(), async (request, response) => {
    const { userId } = getSession(response)
    await upsertProfile(pool, userId, profileInputSchema.parse(request.body))
    response.json(await findProfile(pool, userId))
  })

  return router
}
