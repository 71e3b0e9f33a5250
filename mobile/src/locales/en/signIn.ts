export const signIn = {
  appName: 'Chakara',
  tagline: 'Fishing zones, weather and tides.\nWith you when the signal is gone.',
  title: 'Sign in',
  explanation: 'We will send you a 6-digit code.',
  email: 'E-mail address',
  emailError: 'Enter an e-mail address like name@example.com.',
  sendCode: 'Send code',
  privacy: 'Your records are private and never shared.',
  endReason: {
    expired: 'Please sign in again. Records that were not sent are still on this phone.',
    accountDeleted: 'Your account and your data have been deleted.'
  },
  code: {
    title: 'Enter your code',
    explanation: 'We sent it to {{email}}.\nIt works for 10 minutes.',
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    refused: 'Code invalid or expired',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{seconds}} s',
    resent: 'A new code is on its way.'
  }
}
