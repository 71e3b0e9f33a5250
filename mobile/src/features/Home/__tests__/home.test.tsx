import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { buildAdvisory, MUNAMBAM, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl, pullToRefresh, selectOption } from '@testSupport/userActions'

const CALM_HOUR = { windSpeedMps: 5, windDirDeg: 270, gustSpeedMps: 7, waveHeightM: 1.2, symbol: 'clear' }

function renderHome({ getHourOverrides = () => ({}), ...options } = {}) {
  return renderApp('/', {
    position: MUNAMBAM,
    advisories: [buildAdvisory()],
    getHourOverrides: hour => ({ ...CALM_HOUR, ...getHourOverrides(hour) }),
    ...options
  })
}

describe('Home', () => {
  it('shows the current wind and waves', async () => {
    await renderHome()

    expect(screen.getByRole('button', { name: /from W/ })).toHaveTextContent(/18 km\/h.*1\.2 m/)
  })

  it('shows the zone count and the nearest zone', async () => {
    await renderHome()

    expect(screen.getByRole('button', { name: /1 fishing zone/ })).toHaveTextContent(/Nearest 29\.8 km, 270° W/)
  })

  it('shows the most severe bloom', async () => {
    await renderHome({
      advisories: ['low', 'moderate'].map(bloomSeverity => buildAdvisory({ type: 'bloom', bloomSeverity }))
    })

    expect(screen.getByRole('button', { name: /2 algal blooms/ })).toHaveTextContent(/Moderate/)
  })

  it('shows a current advisory', async () => {
    await renderHome({ advisories: [buildAdvisory({ type: 'current', currentSpeedKn: 0.6, currentDirDeg: 160 })] })

    expect(screen.getByRole('button', { name: /Current 0.6 knots/ })).toHaveTextContent(/Towards SSE/)
  })

  it('states why there are no zones', async () => {
    await renderHome({ advisories: [buildAdvisory({ type: 'no_pfz', reason: 'cloud_cover', geometry: null })] })

    expect(screen.getByText('Clouds hid the sea from the satellite.')).toBeVisible()
  })

  it('shows another region without changing the profile', async () => {
    const app = await renderHome()

    await selectOption('Region', 'Gujarat')

    expect(screen.getByText('Veraval, Gujarat')).toBeVisible()
    expect(app.api.listRequests('PUT /profile')).toEqual([])
  })

  it('requests only the forecast of a position that arrives after 1.5 s', async () => {
    // The unanswered request keeps the offline prefetch from starting.
    const handlers = { 'GET /advisories': () => new Promise(() => {}) }
    const app = await renderHome({ position: undefined, isLocationAllowed: true, handlers })

    await advanceTime(1500)
    await app.location.sendReading({ lat: 9.5, lon: 75.5 })
    await advanceTime(1000)

    expect(app.api.listRequests('GET /weather')).toMatchObject([{ query: { lat: '9.5', lon: '75.5' } }])
  })

  it('replaces the zones with an empty list on pull to refresh', async () => {
    const app = await renderHome()
    app.api.advisories = []

    await pullToRefresh()

    expect(screen.getByText('No fishing zones yet')).toBeVisible()
  })
})

describe('Home with stored data', () => {
  it('shows its figures while no request has been answered', async () => {
    const app = await renderHome()
    for (const route of Object.keys(app.api.handlers)) app.api.handlers[route] = () => new Promise(() => {})

    await app.restart('/', { currentTime: TEST_TIME + 3 * HOUR_MS })

    expect(screen.getByText('18 km/h')).toBeVisible()
    expect(screen.getByText('1 fishing zone')).toBeVisible()
  })

  it('advances the age while offline', async () => {
    const app = await renderHome()
    await app.setOnline(false)

    await advanceTime(25 * MINUTE_MS)

    expect(screen.getByText('Last updated 25 min ago')).toBeVisible()
  })

  it('stops counting a zone that expires while offline', async () => {
    const app = await renderHome()
    await app.setOnline(false)

    await advanceTime(15 * HOUR_MS)

    expect(screen.getByText('Fishing zones not downloaded')).toBeVisible()
  })

  it('shows no wind after the forecast has ended', async () => {
    const app = await renderHome()

    await app.restart('/', { isOnline: false, currentTime: TEST_TIME + 12 * DAY_MS })

    expect(screen.getByText('The saved forecast has ended')).toBeVisible()
    expect(screen.queryByText('18 km/h')).toBeNull()
  })
})

describe('the safety banner', () => {
  it('states the time of the check when there is no hazard', async () => {
    await renderHome()

    expect(screen.getByText('No warnings as of 09:30')).toBeVisible()
  })

  it('states the period and the peak of strong wind', async () => {
    const strongWind = { windSpeedMps: 12, gustSpeedMps: 15.5 }

    await renderHome({ getHourOverrides: ({ time }) => (time === '2027-01-08T09:00:00.000Z' ? strongWind : {}) })

    expect(screen.getByRole('button', { name: /Strong wind from 14:30 to 15:30/ })).toHaveTextContent(
      /Up to 43 km\/h, gusts 56 km\/h/
    )
  })

  it('says that the wave forecast is missing', async () => {
    await renderHome({ getHourOverrides: () => ({ waveHeightM: null }) })

    expect(screen.getByText('The wave forecast is missing')).toBeVisible()
  })

  it('says that the data is too old after 25 hours offline', async () => {
    const app = await renderHome()

    await app.restart('/', { isOnline: false, currentTime: TEST_TIME + 25 * HOUR_MS })

    expect(screen.getByText('Data too old to tell')).toBeVisible()
  })

  it('opens an official warning', async () => {
    const warning = buildAdvisory({ type: 'warning', geometry: null, title: 'High wave warning', body: 'Stay ashore.' })
    await renderHome({ advisories: [warning] })

    await pressControl(/High wave warning/)

    expect(screen.getByText('Stay ashore.')).toBeVisible()
  })
})
