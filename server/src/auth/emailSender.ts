import { SECOND_MS } from '@chakara/domain/time/durations'
import { createTransport } from 'nodemailer'

import { isLoopbackHost } from '../configuration'

export type Email = { to: string; subject: string; text: string }

export interface EmailSender {
  send(email: Email): Promise<void>
}

// Shorter than the phone's request timeout, so that the phone receives the error response.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  const isLoopback = isLoopbackHost(new URL(smtpUrl).hostname)
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  })

  return {
    async send(email) {
      await transport.sendMail({ ...email, from: fromAddress })
    }
  }
}
