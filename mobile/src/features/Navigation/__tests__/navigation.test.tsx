import { act, fireEvent, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'

import { ErrorResponse } from '@testSupport/fakeApi'
import { describeOnPlatform } from '@testSupport/platforms'
import { renderApp } from '@testSupport/renderApp'
import { flushUpdates, pressControl, pressHardwareBack, selectOption, typeText } from '@testSupport/userActions'

/** The user answers "Keep editing" to every dialog. */
async function openChangedForm() {
  const app = await renderApp('/settings')
  app.services.requestConfirmation.mockResolvedValue(false)
  await pressControl('Profile')
  await typeText('Your name', 'Anto Joseph')

  return app
}

/** Android sends the back button to an open modal instead of to `BackHandler`. */
async function requestModalClose() {
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose())
}

describe('a deep link', () => {
  it('opens a nested route', async () => {
    await renderApp('/editor/new?type=warning', { profile: { role: 'editor' } })

    expect(screen.getByRole('button', { name: 'Official warning' })).toBeSelected()
  })

  it('leads back to Home', async () => {
    await renderApp('/settings/alerts')
    await pressControl('Back')

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('leads a signed-out user back to sign-in', async () => {
    await renderApp('/sign-in-code?email=anto@example.com', { isSignedIn: false })
    await pressControl('Back')

    expect(screen).toHavePathname('/sign-in')
  })

  it.each(['/settings/alerts', '/sign-in-code', '/sign-in-code?email=anto'])(
    'to %s shows sign-in to a signed-out user',
    async url => {
      await renderApp(url, { isSignedIn: false })

      expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible()
    }
  )
})

describe('a double tap on a row', () => {
  it('opens its screen once', async () => {
    await renderApp('/settings')
    const row = screen.getByRole('button', { name: 'Safety disclaimer' })
    fireEvent.press(row)
    fireEvent.press(row)
    await flushUpdates()
    await pressControl('Back')

    expect(screen).toHavePathname('/settings')
  })
})

describe('a changed form', () => {
  it('does not keep the user from sign-in when a 401 ends the session', async () => {
    const app = await openChangedForm()
    app.api.handlers['POST /sync'] = () => Promise.reject(new ErrorResponse(401, 'unauthenticated'))
    await act(() => app.getSession().syncEngine.requestSync())
    await flushUpdates()

    expect(screen.getByText(/Please sign in again/)).toBeVisible()
    expect(app.services.requestConfirmation).not.toHaveBeenCalled()
  })
})

describeOnPlatform('ios', 'the swipe back from a changed form', () => {
  it.each([
    [false, '/settings/profile'],
    [true, '/settings']
  ])('with the answer %s to the discard dialog ends on %s', async (isConfirmed, expectedPathname) => {
    const app = await openChangedForm()
    app.services.requestConfirmation.mockResolvedValue(isConfirmed)
    const { props } = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1)
    act(() => props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }))
    await flushUpdates()

    expect(screen).toHavePathname(expectedPathname)
  })
})

describeOnPlatform('android', 'the back button', () => {
  it('keeps a changed form when the user declines to leave', async () => {
    const app = await openChangedForm()
    await pressHardwareBack()

    expect(app.services.requestConfirmation).toHaveBeenCalledTimes(1)
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Anto Joseph')
  })

  it('keeps a half-typed position when the user declines to leave', async () => {
    await openChangedForm()
    await selectOption('Landing centre', 'Another place: choose on the map')
    await typeText('Latitude', '9 48')
    await requestModalClose()

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('9 48')
  })

  it('closes a sheet', async () => {
    await renderApp('/settings')
    await pressControl('Units')
    await requestModalClose()

    expect(screen.queryByText('Nautical miles, knots')).toBeNull()
  })

  it('returns to the previous step of the profile setup', async () => {
    await renderApp('/', { profile: null })
    await typeText('Your name', 'Anto')
    await pressControl('Continue')
    await pressHardwareBack()

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Anto')
  })

  it('returns from another tab to Home', async () => {
    await renderApp('/settings')
    await pressHardwareBack()

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })
})
