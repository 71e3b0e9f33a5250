import type { SignInResult } from '@chakara/domain/account/profile'
import { codeRequestSchema, codeVerificationSchema } from '@chakara/domain/account/signIn'
import { toEpochMs } from '@chakara/domain/time/ist'
import { type RequestHandler, Router } from 'express'

import type { AppDependencies } from '../AppDependencies'
import { parseJsonBody } from '../http/jsonBody'
import { findProfile } from '../profile/queries'
import { createTokenCodec } from './accessToken'
import { createUnauthenticatedError, getSession } from './authentication'
import { deleteSession, insertSession, refreshSession } from './queries'
import { createSignInCodes } from './signInCodes'

export function createAuthRouter(dependencies: AppDependencies, authenticate: RequestHandler): Router {
  const { pool, tokenSecret, getCurrentTime } = dependencies
  const { signToken } = createTokenCodec(tokenSecret, getCurrentTime)
  const { sendCode, verifyCode } = createSignInCodes(dependencies)
  const router = Router()

  router.post('/auth/request-code', parseJsonBody(), async (request, response) => {
    await sendCode({ ...codeRequestSchema.parse(request.body), clientIp: String(request.ip) })
    response.status(204).end()
  })

  router.post('/auth/verify', parseJsonBody(), async (request, response) => {
    const { email, code } = codeVerificationSchema.parse(request.body)
    await verifyCode({ email, code, clientIp: String(request.ip) })

    const currentTime = getCurrentTime()
    const claims = await insertSession(pool, email, currentTime)
    response.json({
      accessToken: await signToken(claims, currentTime),
      userId: claims.userId,
      profile: await findProfile(pool, claims.userId)
    } satisfies SignInResult)
  })

  router.post('/auth/refresh', authenticate, async (_request, response) => {
    const session = getSession(response)
    const refreshedAt = await refreshSession(pool, session.sessionId, getCurrentTime())
    if (!refreshedAt) throw createUnauthenticatedError()

    response.json({ accessToken: await signToken(session, toEpochMs(refreshedAt)) })
  })

  router.post('/auth/sign-out', authenticate, async (_request, response) => {
    await deleteSession(pool, getSession(response).sessionId)
    response.status(204).end()
  })

  return router
}
