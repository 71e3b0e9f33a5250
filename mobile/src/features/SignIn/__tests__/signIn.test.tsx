import { MINUTE_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { buildProfile, TEST_USER_ID } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl, typeText } from '@testSupport/userActions'

function renderSignIn({ profile = buildProfile(), requestCode = () => undefined, isOnline = true } = {}) {
  function verifyCode({ body }) {
    if (body.code !== '123456') throw new ErrorResponse(401, 'invalid_code')

    return { accessToken: 'token', userId: TEST_USER_ID, profile }
  }
  const handlers = { 'POST /auth/request-code': requestCode, 'POST /auth/verify': verifyCode }

  return renderApp('/', { isSignedIn: false, isOnline, profile, handlers })
}

async function submitEmail(email = 'anto@example.com') {
  await typeText('E-mail address', email)
  await pressControl('Send code')
}

describe('e-mail entry', () => {
  it('shows an inline error for an invalid address', async () => {
    await renderSignIn()

    await submitEmail('anto')

    expect(screen.getByText('Enter an e-mail address like name@example.com.')).toBeVisible()
  })

  it('shows the normalised address on the code screen', async () => {
    await renderSignIn()

    await submitEmail(' Anto+Boat@Example.com ')

    expect(screen.getByText(/We sent it to anto\+boat@example.com/)).toBeVisible()
  })

  it('keeps the address and offers a retry when the server is unreachable', async () => {
    await renderSignIn({ isOnline: false })

    await submitEmail()

    expect(screen.getByText(/Could not reach Chakara/)).toBeVisible()
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anto@example.com')
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled()
  })

  it('continues when a code was already sent in the last minute', async () => {
    await renderSignIn({ requestCode: () => Promise.reject(new ErrorResponse(429, 'resend_too_soon')) })

    await submitEmail()

    expect(screen.getByText('Enter your code')).toBeVisible()
  })
})

describe('code entry', () => {
  it('opens Home for a returning user at the sixth digit', async () => {
    await renderSignIn()
    await submitEmail()

    await typeText('6-digit code', '123 456')

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('opens the profile setup for a new user', async () => {
    await renderSignIn({ profile: null })
    await submitEmail()

    await typeText('6-digit code', '123456')

    expect(screen.getByText('Where do you fish?')).toBeVisible()
  })

  it('shows "Code invalid or expired" for a refused code', async () => {
    await renderSignIn()
    await submitEmail()

    await typeText('6-digit code', '654321')

    expect(screen.getByText('Code invalid or expired')).toBeVisible()
  })

  it('counts down before it offers a new code', async () => {
    await renderSignIn()
    await submitEmail()

    await advanceTime(15_000)

    expect(screen.getByText('You can ask for a new code in 45 s')).toBeVisible()
  })

  it('sends a new code after 60 s', async () => {
    const app = await renderSignIn()
    await submitEmail()
    await advanceTime(MINUTE_MS)

    await pressControl('Send a new code')

    expect(app.api.listRequests('POST /auth/request-code')).toHaveLength(2)
    expect(screen.getByText('A new code is on its way.')).toBeVisible()
  })
})
