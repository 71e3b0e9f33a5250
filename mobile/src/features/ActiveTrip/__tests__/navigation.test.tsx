import { MINUTE_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { advanceTime, getChartFeatures, pressControl } from '@testSupport/userActions'

import { HARBOUR, openActiveTrip, TRIP_URL, ZONE } from './openActiveTrip'

describe('a live reading', () => {
  it('gives the bearing, distance and time to the next waypoint', async () => {
    await openActiveTrip()

    expect(screen.getByText('300° WNW')).toBeVisible()
    expect(screen.getByText('20.6 km')).toBeVisible()
    expect(screen.getByText('about 1 h 30 min')).toBeVisible()
  })

  it('gives the position, the speed and the course to the landing centre', async () => {
    await openActiveTrip({ profile: { units: 'nm' } })

    expect(screen.getByText('10° 14.760′ N 076° 03.600′ E')).toBeVisible()
    expect(screen.getByText('7.4 knots')).toBeVisible()
    expect(screen.getByText('120° ESE · 7.7 nm')).toBeVisible()
  })

  it('draws the boat on the chart', async () => {
    await openActiveTrip()

    expect(getChartFeatures('boat')[0].geometry.coordinates).toEqual([76.06, 10.246])
  })

  it('gives no time while the boat drifts', async () => {
    await openActiveTrip({ position: { lat: 10.246, lon: 76.06, speedMps: 0.2 } })

    expect(screen.queryByText(/^about /)).toBeNull()
  })

  it('states an error of 2000 m', async () => {
    await openActiveTrip({ position: { lat: 10.246, lon: 76.06, accuracyM: 2000 } })

    expect(screen.getByText('GPS is weak. Your position can be wrong by 2000 m.')).toBeVisible()
  })
})

describe('without a live reading', () => {
  it('shows the search', async () => {
    await openActiveTrip({ position: undefined, isLocationAllowed: true })

    expect(screen.getByText('Looking for GPS')).toBeVisible()
  })

  it('starts the search when the user turns location on', async () => {
    await openActiveTrip({ position: undefined })

    await pressControl('Turn on location')

    expect(screen.getByText('Looking for GPS')).toBeVisible()
  })

  it('labels a lost position with its age', async () => {
    await openActiveTrip()

    await advanceTime(4.5 * MINUTE_MS)

    expect(screen.getByText('Last known, 4 min ago')).toBeVisible()
  })

  it('derives no bearing, speed or boat from a lost position', async () => {
    await openActiveTrip()

    await advanceTime(2 * MINUTE_MS)

    expect(screen.queryAllByText(/300°|120°|km\/h/)).toEqual([])
    expect(getChartFeatures('boat')).toEqual([])
  })
})

describe('the next waypoint', () => {
  it('is the second one at the start of a round trip', async () => {
    await openActiveTrip({ position: HARBOUR })

    expect(screen.getByText('To point 2, Off Nattika')).toBeVisible()
  })

  it('advances on arrival', async () => {
    const app = await openActiveTrip()

    await app.location.sendReading(ZONE)

    expect(screen.getByText('To point 3, Munambam')).toBeVisible()
  })

  it('goes back by hand to the waypoint at which the boat is', async () => {
    await openActiveTrip({ position: ZONE })

    await pressControl('Previous point')

    expect(screen.getByText('To point 2, Off Nattika')).toBeVisible()
  })

  it('survives a restart', async () => {
    const app = await openActiveTrip()
    await pressControl('Next point')

    await app.restart(TRIP_URL)

    expect(screen.getByText('To point 3, Munambam')).toBeVisible()
  })

  it('advances while the storage is full', async () => {
    const app = await openActiveTrip()
    jest.spyOn(app.getSession().cacheStorage, 'set').mockImplementation(() => {
      throw new Error('No space left on device')
    })

    await pressControl('Next point')

    expect(screen.getByText('To point 3, Munambam')).toBeVisible()
  })

  it('is the landing centre after the last one', async () => {
    await openActiveTrip({ position: ZONE })

    await pressControl('Next point')

    expect(screen.getByText('Route done. Back to Munambam')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Next point' })).toBeDisabled()
  })
})
