import { screen } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'
import { pressChart, pressControl, selectOption, typeText } from '@testSupport/userActions'

async function renderSetup(options) {
  const app = await renderApp('/', { profile: null, ...options })
  await typeText('Your name', 'Anto')

  return app
}

async function finishSetup(locationChoice = 'Not now') {
  await pressControl('Continue')
  await pressControl('I understand and accept', 'checkbox')
  await pressControl('Continue')
  await pressControl(locationChoice)
}

describe('profile setup', () => {
  it('refuses a name of one letter', async () => {
    await renderSetup()
    await typeText('Your name', 'A')

    await pressControl('Continue')

    expect(screen.getByText('Enter a name of 2 to 40 letters.')).toBeVisible()
  })

  it('stays on the disclaimer until it is accepted', async () => {
    await renderSetup()
    await pressControl('Continue')

    await pressControl('Continue')

    expect(screen.getByText('Tick the box to continue.')).toBeVisible()
  })

  it('leaves record-keeping off by default', async () => {
    await renderSetup()

    expect(screen.getByRole('switch', { name: 'Keep trip and catch records' })).not.toBeChecked()
  })

  it('saves the default landing centre of the chosen coast', async () => {
    const app = await renderSetup()
    await selectOption('Home coast', 'Gujarat')

    await finishSetup()

    expect(app.api.profile).toMatchObject({ homeRegion: 'gujarat', landingCentre: { name: 'Veraval' } })
  })

  it('saves a landing centre chosen on the map', async () => {
    const app = await renderSetup()
    await selectOption('Landing centre', 'Another place: choose on the map')
    await pressChart({ lat: 9.8, lon: 76.275 })
    await pressControl('Use this position')
    await typeText('Name of the place', 'Chellanam')

    await finishSetup()

    expect(app.api.profile.landingCentre).toEqual({ name: 'Chellanam', lat: 9.8, lon: 76.275 })
  })

  it('refuses a typed landing centre with swapped coordinates', async () => {
    await renderSetup()
    await selectOption('Landing centre', 'Another place: choose on the map')
    await typeText('Latitude', '76.2')
    await typeText('Longitude', '9.8')

    await pressControl('Use this position')

    expect(screen.getByText(/outside the chart/)).toBeVisible()
  })

  it('opens Home without the location permission', async () => {
    const app = await renderSetup()

    await finishSetup('Not now')

    expect(app.location.service.requestAccess).not.toHaveBeenCalled()
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('requests the location permission when the user allows it', async () => {
    const app = await renderSetup()

    await finishSetup('Allow location')

    expect(app.location.service.requestAccess).toHaveBeenCalledTimes(1)
  })

  it('keeps the details after a failed save', async () => {
    const app = await renderSetup({ isOnline: false })
    await finishSetup()
    expect(screen.getByText(/Could not reach Chakara/)).toBeVisible()
    await app.setOnline(true)

    await pressControl('Not now')

    expect(app.api.profile.displayName).toBe('Anto')
  })

  it('shows "Not allowed" for a 403', async () => {
    await renderSetup({ handlers: { 'PUT /profile': () => Promise.reject(new ErrorResponse(403, 'forbidden')) } })

    await finishSetup()

    expect(screen.getByText('Not allowed')).toBeVisible()
  })
})
