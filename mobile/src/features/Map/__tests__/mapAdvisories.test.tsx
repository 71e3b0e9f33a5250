import { HOUR_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import {
  advanceTime,
  getChartFeatures,
  getChartProps,
  pressChart,
  pressControl,
  pressHardwareBack,
  selectOption
} from '@testSupport/userActions'
import { Platform } from 'react-native'

const zone = buildAdvisory({ depthM: 32 })
const listDrawnIds = () => getChartFeatures('advisories').map(({ properties }) => properties.advisoryId)

async function renderWithSelectedZone() {
  const app = await renderApp('/map', { advisories: [zone] })
  await pressChart({ lat: 10.2, lon: 75.91 })

  return app
}

describe('Map advisories', () => {
  it('draws only active advisories', async () => {
    const expiredZone = buildAdvisory({ validTo: '2027-01-07T23:59+05:30' })
    const upcomingZone = buildAdvisory({ validFrom: '2027-01-08T16:00+05:30' })
    await renderApp('/map', { advisories: [zone, expiredZone, upcomingZone] })

    expect(listDrawnIds()).toEqual([zone.id])
  })

  it('points the arrow of a 270° current to the west', async () => {
    const geometry = { type: 'Point', coordinates: [75.8, 10.2] }
    await renderApp('/map', { advisories: [buildAdvisory({ type: 'current', geometry, currentDirDeg: 270 })] })

    const [[tailLon], [tipLon]] = getChartFeatures('currents')[0].geometry.coordinates
    expect(tipLon).toBeLessThan(tailLon)
  })

  it('hides only the layer that is switched off', async () => {
    const bloom = buildAdvisory({ type: 'bloom' })
    await renderApp('/map', { advisories: [zone, bloom] })
    await pressControl('Map layers')
    await pressControl('Fishing zones', 'switch')
    await pressControl('Close')

    expect(listDrawnIds()).toEqual([bloom.id])
  })

  it('centres on the default landing centre of a selected region', async () => {
    await renderApp('/map', { advisories: [zone] })
    getChartProps()
    await selectOption('Region', 'Gujarat')

    expect(getChartProps().camera.centre.lon).toBeCloseTo(70.378)
  })

  it('names a warning that has no geometry', async () => {
    await renderApp('/map', { advisories: [buildAdvisory({ type: 'warning', geometry: null, title: 'High waves' })] })

    expect(screen.getByRole('alert')).toHaveTextContent('High waves · until 23:59')
  })

  it('says that zones were not downloaded', async () => {
    await renderApp('/map', { isOnline: false })

    expect(screen.getByText('Fishing zones not downloaded')).toBeVisible()
  })

  it('shows the age of stored advisories offline', async () => {
    const app = await renderApp('/map', { advisories: [zone] })
    await app.restart('/map', { isOnline: false, currentTime: Date.now() + 9 * HOUR_MS })

    expect(screen.getByText('Offline · Last updated 9 hours ago')).toBeVisible()
    expect(listDrawnIds()).toEqual([zone.id])
  })

  it('shows the age of stored advisories during a slow request', async () => {
    const app = await renderApp('/map', { advisories: [zone] })
    app.api.handlers['GET /advisories'] = () => new Promise(() => {})
    await app.restart('/map', { currentTime: Date.now() + 9 * HOUR_MS })

    expect(screen.getByText('Updating advisories · Last updated 9 hours ago')).toBeVisible()
  })

  it('shows the scale in the units of the profile', async () => {
    await renderApp('/map', { profile: { units: 'nm' } })
    getChartProps()

    expect(screen.getByLabelText('Scale: 20 nm')).toBeVisible()
  })
})

describe('Map advisory sheet', () => {
  it('shows the course to a pressed zone', async () => {
    await renderWithSelectedZone()

    for (const text of ['Off Munambam', 'from Munambam', '270° W', '29.8 km', '32 m']) {
      expect(screen.getByText(text)).toBeVisible()
    }
  })

  it('draws the bearing line to the nearest point', async () => {
    await renderWithSelectedZone()

    expect(getChartFeatures('bearing')[0].geometry.coordinates).toEqual([
      [76.172, 10.182],
      [75.9, 10.182]
    ])
  })

  it('opens Advisory detail', async () => {
    await renderWithSelectedZone()
    await pressControl('Details')

    expect(screen.getByText('Nearest point, for your GPS')).toBeVisible()
  })

  it('closes on a press on open water without moving the camera', async () => {
    await renderWithSelectedZone()
    const { camera } = getChartProps()
    await pressChart({ lat: 10.2, lon: 75.5 })

    expect(screen.queryByText('Off Munambam')).toBeNull()
    expect(getChartProps().camera).toBe(camera)
  })

  it('closes when the zone is withdrawn', async () => {
    const app = await renderWithSelectedZone()
    app.api.advisories = []
    await pressControl('Update advisories')

    expect(screen.queryByText('Off Munambam')).toBeNull()
  })

  it('closes when the zone expires', async () => {
    await renderWithSelectedZone()
    await advanceTime(15 * HOUR_MS)

    expect(screen.queryByText('Off Munambam')).toBeNull()
  })

  if (Platform.OS === 'android') {
    it('closes on the back button and stays on the Map', async () => {
      await renderWithSelectedZone()
      await pressHardwareBack()

      expect(screen.queryByText('Off Munambam')).toBeNull()
      expect(screen.getByLabelText('Map layers')).toBeVisible()
    })
  }
})
