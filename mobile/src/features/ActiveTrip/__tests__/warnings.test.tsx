import { screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { flushUpdates } from '@testSupport/userActions'

import { openActiveTrip } from './openActiveTrip'

/** Inside Kerala's bounds only, and within 100 km of South Tamil Nadu's. */
const KERALA_POSITION = { lat: 10.246, lon: 76.06 }
const LAKSHADWEEP_POSITION = { lat: 10.3, lon: 73.5 }

const getHourOverrides = () => ({ windSpeedMps: 5, waveHeightM: 1, symbol: 'clear' })
const buildWarning = region => buildAdvisory({ type: 'warning', title: 'Cyclone', geometry: null, region })

async function moveOffline(app, position) {
  await app.setOnline(false)
  await app.location.sendReading(position)
  await flushUpdates()
}

describe('the safety banner of the active trip', () => {
  it('shows strong wind at the position', async () => {
    await openActiveTrip({ isOnline: true, getHourOverrides: () => ({ windSpeedMps: 12, waveHeightM: 1 }) })

    expect(screen.getByText(/^Strong wind/)).toBeVisible()
  })

  it('shows a warning of the region that contains the position', async () => {
    await openActiveTrip({ isOnline: true, position: LAKSHADWEEP_POSITION, advisories: [buildWarning('lakshadweep')] })

    expect(screen.getByText('Cyclone')).toBeVisible()
  })

  it('omits a warning of a neighbouring region', async () => {
    const advisories = [buildWarning('south-tamil-nadu')]

    await openActiveTrip({ isOnline: true, position: KERALA_POSITION, advisories, getHourOverrides })

    expect(screen.getByText(/^No warnings as of/)).toBeVisible()
  })

  it('keeps a warning of the home region in a region that was never downloaded', async () => {
    const app = await openActiveTrip({ isOnline: true, advisories: [buildWarning('kerala')] })

    await moveOffline(app, LAKSHADWEEP_POSITION)

    expect(screen.getByText('Cyclone')).toBeVisible()
  })

  it('states the distance to a forecast of another position', async () => {
    const app = await openActiveTrip({ isOnline: true })

    await moveOffline(app, { lat: 10.35, lon: 75.4 })

    expect(screen.getByText(/Forecast for a point 54.7 km away/)).toBeVisible()
  })
})

it('names the undrawn boundary at a position off Gujarat', async () => {
  await openActiveTrip({ position: { lat: 22.5, lon: 68.3 } })

  expect(screen.getByText(/no sea boundary with Pakistan/)).toBeVisible()
})
