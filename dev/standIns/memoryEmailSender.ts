import type { Email, EmailSender } from '@chakara/server/auth/emailSender'

export type MemoryEmailSender = EmailSender & {
  sentEmails: Email[]
  getLatestCode: (address: string) => string
}

export function extractSignInCode(email: Email): string {
  const code = /\d{6}/.exec(email.text)?.[0]
  if (!code) throw new Error(`E-mail with subject "${email.subject}" contains no 6-digit code`)

  return code
}

export function createMemoryEmailSender(): MemoryEmailSender {
  const sentEmails: Email[] = []

  return {
    sentEmails,
    async send(email) {
      sentEmails.push(email)
    },
    getLatestCode(address) {
      const email = sentEmails.findLast(({ to }) => to === address)
      if (!email) throw new Error(`No e-mail was sent to ${address}`)

      return extractSignInCode(email)
    }
  }
}
