import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@chakara/domain/account/signIn'

import type { Email } from './emailSender'

export function buildSignInEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Chakara code`,
    text:
      `Your Chakara sign-in code is ${code}.\n\n` +
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.\n` +
      'If you did not ask for it, ignore this e-mail.\n'
  }
}
