import { sendStoredReports } from '@features/Diagnostics/reportQueue'
import { RootLayout } from '@features/Navigation/RootLayout'
import { screen } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'

jest.mock('@features/Settings/DataCredits', () => ({
  DataCredits() {
    throw new RangeError('Invalid position 10.182, 76.172')
  }
}))
jest.mock('@features/Navigation/RootLayout', () => ({ RootLayout: jest.fn() }))

const ActualRootLayout = jest.requireActual('@features/Navigation/RootLayout').RootLayout

function FailingRootLayout() {
  throw new Error('Root layout failure')
}

beforeEach(() => RootLayout.mockImplementation(ActualRootLayout))

describe('the error boundary', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}))

  it('shows its screen when the root layout throws', async () => {
    RootLayout.mockImplementation(FailingRootLayout)

    await renderApp('/')

    expect(screen.getByText('Something went wrong')).toBeVisible()
  })

  it('leaves a failed screen that the user navigated to', async () => {
    await renderApp('/settings')
    await pressControl('Privacy and data sources')

    await pressControl('Back to Chakara')

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('leaves a failed screen that a link opened', async () => {
    await renderApp('/settings/privacy')

    await pressControl('Back to Chakara')

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('returns a signed-out user to sign-in', async () => {
    RootLayout.mockImplementation(FailingRootLayout)
    await renderApp('/sign-in', { isSignedIn: false })
    RootLayout.mockImplementation(ActualRootLayout)

    await pressControl('Back to Chakara')

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible()
  })

  it('stores a crash report', async () => {
    const app = await renderApp('/settings/privacy')

    await sendStoredReports(app.services, app.getSession())

    expect(app.api.listRequests('POST /diagnostics')).toMatchObject([
      { body: { kind: 'crash', errorName: 'RangeError' } }
    ])
  })
})

describe('an unknown link', () => {
  it.each([
    ['/', 'a signed-in user', {}],
    ['/profile-setup', 'a user without a profile', { profile: null }],
    ['/sign-in', 'a signed-out user', { isSignedIn: false }]
  ])('leads to %s for %s', async (expectedPathname, _description, options) => {
    await renderApp('/no-such-page', options)
    expect(screen.getByText('This page does not exist')).toBeVisible()

    await pressControl('Back to Chakara')

    expect(screen).toHavePathname(expectedPathname)
  })
})
