import { NIGHT_COLORS } from '@constants/colors'
import { screen } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, selectOption, typeText } from '@testSupport/userActions'

const SQUID_CATCH = { species: 'Squid', weightKg: 5, caughtAt: '2027-01-08T03:00:00Z' }

describe('Settings', () => {
  it('saves the units', async () => {
    const { api } = await renderApp('/settings')

    await pressControl('Units')
    await pressControl('Nautical miles, knots')

    expect(api.profile.units).toBe('nm')
  })

  it('keeps the night theme after a restart', async () => {
    const app = await renderApp('/settings')
    await pressControl('Screen')
    await pressControl('Night')

    await app.restart('/settings')

    expect(screen.getByText('Units')).toHaveStyle({ color: NIGHT_COLORS.text })
  })

  it('turns record-keeping off', async () => {
    const { api } = await renderApp('/settings')

    await pressControl('Keep my records', 'switch')

    expect(api.profile.recordKeeping).toBe(false)
  })

  it.each([
    ['editor', 1],
    ['fisher', 0]
  ])('for the role %s has %i Editor console rows', async (role, expectedCount) => {
    await renderApp('/settings', { profile: { role } })

    expect(screen.queryAllByText('Editor console')).toHaveLength(expectedCount)
  })

  it.each([
    ['Safety disclaimer', 'Chakara gives advice only'],
    ['Privacy and data sources', 'Chakara version 1.2.3'],
    ['Alerts', /your phone decides when to check/]
  ])('opens "%s"', async (label, expectedText) => {
    await renderApp('/settings')

    await pressControl(label)

    expect(screen.getByText(expectedText)).toBeVisible()
  })
})

describe('the profile', () => {
  async function openProfile(options) {
    const app = await renderApp('/settings', options)
    await pressControl('Profile')

    return app
  }

  it('shows a change made offline', async () => {
    await openProfile({ isOnline: false })

    await selectOption('Home coast', 'Karnataka')
    await selectOption('Landing centre', 'Malpe')
    await pressControl('Save')

    expect(screen.getByText('Malpe, Karnataka')).toBeVisible()
  })

  it('sends a change made offline on reconnect', async () => {
    const app = await openProfile({ isOnline: false })
    await typeText('Your name', ' Anto Joseph ')
    await pressControl('Save')

    await app.setOnline(true)

    expect(app.api.profile.displayName).toBe('Anto Joseph')
  })

  it('refuses a name of one letter', async () => {
    await openProfile()

    await typeText('Your name', 'A')
    await pressControl('Save')

    expect(screen.getByText('Enter a name of 2 to 40 letters.')).toBeVisible()
  })

  it('asks before a change is discarded', async () => {
    const { services } = await openProfile()
    await typeText('Your name', 'Anto Joseph')

    await pressControl('Back')

    expect(services.requestConfirmation.mock.lastCall[0].title).toBe('Leave without saving?')
  })
})

describe('Sign out', () => {
  it('returns to sign-in', async () => {
    await renderApp('/settings')

    await pressControl('Sign out')

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible()
  })

  it('warns of 2 pending catches and a pending profile as 3 changes', async () => {
    const { services } = await renderApp('/settings', {
      isOnline: false,
      records: { catches: [SQUID_CATCH, SQUID_CATCH] }
    })
    await pressControl('Keep my records', 'switch')

    await pressControl('Sign out')

    expect(services.requestConfirmation.mock.lastCall[0].message).toMatch(/^3 changes are only on this phone/)
  })

  it('keeps the pending edits when it is cancelled', async () => {
    const app = await renderApp('/settings', { isOnline: false, records: { catches: [SQUID_CATCH] } })
    app.services.requestConfirmation.mockResolvedValue(false)

    await pressControl('Sign out')

    expect(app.getSession().syncEngine.countPendingEdits()).toBe(1)
  })
})
