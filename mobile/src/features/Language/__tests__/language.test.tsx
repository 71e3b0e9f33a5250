import tamil from '@locales/translations/ta.json'
import { screen } from '@testing-library/react-native'
import { getLocales } from 'expo-localization'

import { renderApp } from '@testSupport/renderApp'
import { pressControl, typeText } from '@testSupport/userActions'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))

function renderSignIn(phoneLanguages) {
  getLocales.mockReturnValue(phoneLanguages.map(languageCode => ({ languageCode })))

  return renderApp('/', { isSignedIn: false })
}

async function chooseTamil() {
  await pressControl('Language')
  await pressControl('தமிழ் · Tamil')
}

describe('the default language', () => {
  it("is the first of the phone's languages that the app has", async () => {
    await renderSignIn(['ar', 'ta', 'en'])

    expect(screen.getByText(tamil.signIn.sendCode)).toBeVisible()
  })

  it("is English when the app has none of the phone's languages", async () => {
    await renderSignIn(['ar'])

    expect(screen.getByText('Send code')).toBeVisible()
  })
})

describe('a language chosen before sign-in', () => {
  it('applies at once, with its typeface', async () => {
    await renderSignIn(['en'])
    await chooseTamil()

    expect(screen.getByText(tamil.signIn.sendCode)).toHaveStyle({ fontFamily: 'AnekTamil-Bold' })
  })

  it('keeps the typed address', async () => {
    await renderSignIn(['en'])
    await typeText('E-mail address', 'anto@example.com')
    await chooseTamil()

    expect(screen.getByLabelText(tamil.signIn.email)).toHaveDisplayValue('anto@example.com')
  })

  it('remains after a restart', async () => {
    const app = await renderSignIn(['en'])
    await chooseTamil()
    await app.restart('/')

    expect(screen.getByText(tamil.signIn.sendCode)).toBeVisible()
  })

  it('is requested for the sign-in e-mail', async () => {
    const { api } = await renderSignIn(['en'])
    await chooseTamil()
    await typeText(tamil.signIn.email, 'anto@example.com')
    await pressControl(tamil.signIn.sendCode)

    expect(api.listRequests('POST /auth/request-code')[0].body.language).toBe('ta')
  })
})

describe('a language chosen in Settings', () => {
  it('applies to the tabs', async () => {
    getLocales.mockReturnValue([{ languageCode: 'en' }])
    await renderApp('/settings')
    await chooseTamil()

    expect(screen.getByRole('tab', { name: tamil.common.tabs.settings })).toBeSelected()
  })
})
