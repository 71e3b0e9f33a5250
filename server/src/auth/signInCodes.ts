import { createHmac, randomInt } from 'node:crypto'

import type { LanguageCode } from '@chakara/domain/account/languages'
import {
  RESEND_INTERVAL_SECONDS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES
} from '@chakara/domain/account/signIn'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@chakara/domain/time/durations'

import type { AppDependencies } from '../AppDependencies'
import { HttpError } from '../http/HttpError'
import { createRateLimit } from '../http/rateLimit'
import { consumeCodeAttempt, deleteMatchingCode, upsertSignInCode } from './queries'
import { buildSignInEmail } from './signInEmail'

type SignInCodes = {
  sendCode: (request: { email: string; language: LanguageCode; clientIp: string }) => Promise<void>
  /** Throws an `HttpError` unless `code` is the unexpired, unused code of `email`. */
  verifyCode: (request: { email: string; code: string; clientIp: string }) => Promise<void>
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
}

function createInvalidCodeError(): HttpError {
  return new HttpError(401, 'invalid_code', 'Code invalid or expired')
}

export function createSignInCodes(dependencies: AppDependencies): SignInCodes {
  const { pool, emailSender, tokenSecret, getCurrentTime, logger } = dependencies
  const resendIntervalMs = RESEND_INTERVAL_SECONDS * SECOND_MS
  const resendLimit = createRateLimit(pool, { errorCode: 'resend_too_soon', maxCount: 1, windowMs: resendIntervalMs })
  const codeLimit = createRateLimit(pool, { errorCode: 'too_many_codes', maxCount: 5, windowMs: HOUR_MS })
  const failureLimit = createRateLimit(pool, { errorCode: 'too_many_failures', maxCount: 20, windowMs: DAY_MS })
  // Mobile carriers put many subscribers behind one IP address.
  const ipLimit = createRateLimit(pool, { errorCode: 'too_many_requests', maxCount: 300, windowMs: HOUR_MS })

  /** Rate limit keys are HMACs too, so that `rate_limits` holds no e-mail or IP address. */
  function calculateHmac(text: string): string {
    return createHmac('sha256', tokenSecret).update(text).digest('hex')
  }

  return {
    async sendCode({ email, language, clientIp }) {
      const emailKey = calculateHmac(email)
      await ipLimit.consume(calculateHmac(clientIp))
      await resendLimit.consume(emailKey)
      await codeLimit.consume(emailKey).catch(async (error: unknown) => {
        // `resend_too_soon` tells the client that a code was sent in the last 60 s, which is not the case here.
        await resendLimit.reset(emailKey)
        throw error
      })

      const code = generateCode()
      try {
        await emailSender.send(buildSignInEmail(email, code, language))
      } catch (error) {
        // SMTP error messages quote the recipient, so only the error code and the reply code are logged.
        const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number }
        logger.error({ errorCode, responseCode }, 'Sending the sign-in e-mail failed')
        await Promise.all([resendLimit.reset(emailKey), codeLimit.refund(emailKey)])
        throw new HttpError(503, 'email_unavailable', 'The SMTP server did not accept the sign-in e-mail')
      }

      // The code is stored after the send, so that a failed resend leaves the previous code valid.
      const expiresAt = getCurrentTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS
      await upsertSignInCode(pool, email, calculateHmac(`${email}:${code}`), expiresAt)
    },

    async verifyCode({ email, code, clientIp }) {
      const emailKey = calculateHmac(email)
      await ipLimit.consume(calculateHmac(clientIp))
      if (!(await consumeCodeAttempt(pool, email, getCurrentTime()))) throw createInvalidCodeError()

      // The attempt counts as a failure until it succeeds, so concurrent guesses cannot exceed the daily limit.
      await failureLimit.consume(emailKey)
      if (!(await deleteMatchingCode(pool, email, calculateHmac(`${email}:${code}`)))) throw createInvalidCodeError()
      await failureLimit.refund(emailKey)
    }
  }
}
