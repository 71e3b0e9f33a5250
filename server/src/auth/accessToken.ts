import { DAY_MS } from '@chakara/domain/time/durations'
import type { Clock } from '@chakara/domain/time/ist'
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose'

export const TOKEN_LIFETIME_MS = 90 * DAY_MS

export type TokenClaims = { userId: string; sessionId: string }
type VerifiedToken = TokenClaims & { isExpired: boolean }

export type TokenCodec = {
  signToken: (claims: TokenClaims, issuedAt: number) => Promise<string>
  /** Returns `null` when the token is malformed or its signature is invalid. */
  verifyToken: (token: string) => Promise<VerifiedToken | null>
}

function toVerifiedToken(payload: JWTPayload, isExpired: boolean): VerifiedToken {
  return { userId: String(payload.sub), sessionId: String(payload.sid), isExpired }
}

export function createTokenCodec(tokenSecret: string, getCurrentTime: Clock): TokenCodec {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' }
  const key = crypto.subtle.importKey('raw', Buffer.from(tokenSecret), algorithm, false, ['sign', 'verify'])

  return {
    async signToken({ userId, sessionId }, issuedAt) {
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(new Date(issuedAt))
        .setExpirationTime(new Date(issuedAt + TOKEN_LIFETIME_MS))
        .sign(await key)
    },
    async verifyToken(token) {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(getCurrentTime()) }

        return toVerifiedToken((await jwtVerify(token, await key, options)).payload, false)
      } catch (error) {
        // jose checks the signature before the expiry, so this payload is authentic.
        if (error instanceof errors.JWTExpired) return toVerifiedToken(error.payload, true)
        if (error instanceof errors.JOSEError) return null
        throw error
      }
    }
  }
}
