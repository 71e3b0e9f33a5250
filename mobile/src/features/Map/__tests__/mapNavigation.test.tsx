import { MINUTE_MS } from '@chakara/domain/time/durations'
import { act, screen } from '@testing-library/react-native'
import { MUNAMBAM } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, getChartFeatures, getChartProps, pressControl } from '@testSupport/userActions'

const POSITION_AT_SEA = { lat: 10.4, lon: 75.5 }

function buildTrip(status, destinationLon) {
  return {
    name: 'Morning trip',
    status,
    plannedStart: '2027-01-08T00:00:00.000Z',
    plannedEnd: '2027-01-08T10:00:00.000Z',
    waypoints: [MUNAMBAM, { lat: 10, lon: destinationLon }]
  }
}

describe('Map position', () => {
  it('draws a live position', async () => {
    await renderApp('/map', { position: POSITION_AT_SEA })

    expect(getChartFeatures('boat')[0].geometry.coordinates).toEqual([75.5, 10.4])
  })

  it('replaces a position that is 3 minutes old with a notice', async () => {
    await renderApp('/map', { position: POSITION_AT_SEA })
    await advanceTime(3 * MINUTE_MS)

    expect(getChartFeatures('boat')).toEqual([])
    expect(screen.getByText('No GPS signal. Your last position was 3 min ago.')).toBeVisible()
  })

  it('centres on the position at the zoom level that the user chose', async () => {
    await renderApp('/map', { position: POSITION_AT_SEA })
    const { onCameraChange } = getChartProps()
    act(() => onCameraChange({ centre: MUNAMBAM, zoom: 11 }))
    await pressControl('Show my position')

    expect(getChartProps().camera).toMatchObject({ centre: { lon: 75.5 }, zoom: 11 })
  })

  it('does not follow later readings', async () => {
    const app = await renderApp('/map', { position: POSITION_AT_SEA })
    await pressControl('Show my position')
    const { camera } = getChartProps()
    await app.location.sendReading({ lat: 10.5, lon: 75.4 })

    expect(getChartProps().camera).toBe(camera)
  })

  it('says that it is searching before the first reading', async () => {
    await renderApp('/map', { isLocationAllowed: true })
    await pressControl('Show my position')

    expect(screen.getByText(/^Finding your position/)).toBeVisible()
  })

  it('centres on the first reading after the user turns location on', async () => {
    const app = await renderApp('/map')
    getChartProps()
    await pressControl('Show my position')
    await pressControl('Turn on')
    await app.location.sendReading(POSITION_AT_SEA)

    expect(getChartProps().camera.centre.lon).toBe(75.5)
  })

  it('says that a position is outside the chart area', async () => {
    await renderApp('/map', { position: { lat: 28.6, lon: 77.2 } })
    await pressControl('Show my position')

    expect(screen.getByText('You are outside the area of this chart.')).toBeVisible()
  })
})

describe('Map routes', () => {
  const trips = [
    buildTrip('planned', 75.1),
    buildTrip('active', 75.2),
    buildTrip('completed', 75.3),
    buildTrip('cancelled', 75.4)
  ]

  it('draws planned and active trips', async () => {
    await renderApp('/map', { records: { trips } })

    const destinationLons = getChartFeatures('routes').map(({ geometry }) => geometry.coordinates[1][0])
    expect(destinationLons.sort()).toEqual([75.1, 75.2])
  })

  it('draws none while record-keeping is off', async () => {
    await renderApp('/map', { records: { trips }, profile: { recordKeeping: false } })

    expect(getChartFeatures('routes')).toEqual([])
  })
})
