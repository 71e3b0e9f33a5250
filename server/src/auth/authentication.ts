import type { Role } from '@chakara/domain/account/profile'
import type { NextFunction, Request, RequestHandler, Response } from 'express'

import type { AppDependencies } from '../AppDependencies'
import { HttpError } from '../http/HttpError'
import { createTokenCodec, type TokenClaims } from './accessToken'
import { findSessionRole, isUserDeleted } from './queries'

type Session = TokenClaims & { role: Role }

export function createUnauthenticatedError(): HttpError {
  return new HttpError(401, 'unauthenticated', 'Authorization header must contain the Bearer token of an open session')
}

/** Reads the session and the role on every request, so that a sign-out or role change applies immediately. */
export function createAuthenticationMiddleware({ pool, tokenSecret, getCurrentTime }: AppDependencies): RequestHandler {
  const { verifyToken } = createTokenCodec(tokenSecret, getCurrentTime)

  return async (request, response, next) => {
    const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    const token = bearerToken ? await verifyToken(bearerToken) : null
    if (!token) throw createUnauthenticatedError()

    const { userId, sessionId, isExpired } = token
    const role = isExpired ? null : await findSessionRole(pool, sessionId)
    if (!role) {
      if (await isUserDeleted(pool, userId)) throw new HttpError(401, 'account_deleted', 'The account was deleted')
      throw createUnauthenticatedError()
    }

    response.locals.session = { userId, sessionId, role } satisfies Session
    next()
  }
}

/** Available in every handler that runs after the authentication middleware. */
export function getSession(response: Response): Session {
  return response.locals.session
}

export function assertEditor(response: Response): void {
  if (getSession(response).role !== 'editor') throw new HttpError(403, 'forbidden', 'Not allowed')
}

export function requireEditor(_request: Request, response: Response, next: NextFunction): void {
  assertEditor(response)
  next()
}
