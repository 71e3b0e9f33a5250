import { screen } from 'expo-router/testing-library'

import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, getChartFeatures, pressChart, pressControl, typeText } from '@testSupport/userActions'
import {
  getStoredTrip,
  HARBOUR,
  listStoredTrips,
  PLANNED_TRIP,
  REEF,
  renderTripEditor
} from '../../Trips/__tests__/tripFixtures'

const WRECK = { lat: 10.4, lon: 75.8, label: null }

async function typeWaypoint(latitude, longitude) {
  await pressControl('Add point')
  await typeText('Latitude', latitude)
  await typeText('Longitude', longitude)
  await pressControl('Done')
}

async function saveWaypoints(app) {
  await pressControl('Save')

  return listStoredTrips(app)[0].waypoints
}

describe('the waypoint list', () => {
  it.each([
    ['km', '11.0 km'],
    ['nm', '5.9 nm']
  ])('shows the leg and the total in %s', async (units, expected) => {
    await renderApp('/trip/new', { profile: { units } })

    await typeWaypoint('10,00', '76')
    await typeWaypoint('N 10 0', '76° 06′ 00″ E')

    expect(screen.getByRole('button', { name: /Point 2/ })).toHaveTextContent(new RegExp(`${expected}.*090°\\sE`))
    expect(screen.getByText(`${expected} in total`)).toBeVisible()
  })

  it('refuses 75 minutes with an inline error', async () => {
    await renderApp('/trip/new')

    await typeWaypoint('9 75 N', '76')

    expect(screen.getByText('Minutes and seconds must be below 60.')).toBeVisible()
  })

  it('keeps a half-typed position when discarding is declined', async () => {
    await renderApp('/trip/new', { dependencies: { requestConfirmation: async () => false } })
    await pressControl('Add point')
    await typeText('Latitude', '10 12')

    await pressControl('Close')

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('10 12')
  })

  it('closes an unchanged sheet without a confirmation', async () => {
    await renderApp('/trip/new', { dependencies: { requestConfirmation: async () => false } })
    await pressControl('Add point')

    await pressControl('Close')

    expect(screen.queryByLabelText('Latitude')).toBeNull()
  })

  it('marks a waypoint outside the chart', async () => {
    await renderTripEditor(PLANNED_TRIP)

    await typeWaypoint('76', '10')

    expect(screen.getByRole('button', { name: /Point 3/ })).toHaveTextContent(/latitude and longitude swapped/)
  })

  it('does not move a waypoint that is reopened and labelled', async () => {
    const position = { lat: 10.123456789, lon: 75.987654321 }
    const app = await renderTripEditor({ ...PLANNED_TRIP, waypoints: [HARBOUR, position] })
    await pressControl(/Point 2/)
    await pressControl('Edit')

    await typeText('Point name', 'Wreck')
    await pressControl('Done')

    expect(await saveWaypoints(app)).toEqual([HARBOUR, { ...position, label: 'Wreck' }])
  })

  it('moves a waypoint by several steps', async () => {
    const app = await renderTripEditor({ ...PLANNED_TRIP, waypoints: [HARBOUR, REEF, WRECK] })
    await pressControl(/Point 3/)

    await pressControl('Move up')
    await pressControl('Move up')

    expect(await saveWaypoints(app)).toEqual([WRECK, HARBOUR, REEF])
  })

  it('removes a waypoint', async () => {
    const app = await renderTripEditor({ ...PLANNED_TRIP, waypoints: [HARBOUR, REEF, WRECK] })
    await pressControl(/Reef/)

    await pressControl('Remove')

    expect(await saveWaypoints(app)).toEqual([HARBOUR, WRECK])
  })

  it('warns of a leg that crosses a boundary', async () => {
    const waypoints = [79.35, 79.7].map(lon => ({ lat: 9.3, lon }))
    await renderTripEditor({ ...PLANNED_TRIP, waypoints })

    expect(screen.getByRole('alert')).toHaveTextContent(/Sri Lanka/)
  })

  it('names the undrawn boundary for a route off Gujarat', async () => {
    const waypoints = [69, 68].map(lon => ({ lat: 22.5, lon }))
    await renderTripEditor({ ...PLANNED_TRIP, waypoints })

    expect(screen.getByText(/no sea boundary with Pakistan/)).toBeVisible()
  })
})

describe('the full-screen chart', () => {
  it('draws a round trip from the landing centre', async () => {
    const app = await renderApp('/trip/new')
    await pressControl('Draw on the map')

    await pressControl('Start at Munambam')
    await pressChart(WRECK)
    await pressControl('Back to start')
    await pressControl('Done')

    expect(await saveWaypoints(app)).toEqual([HARBOUR, WRECK, HARBOUR])
  })

  it('shows only the active zones', async () => {
    const zone = buildAdvisory()
    await renderApp('/trip/new', { advisories: [zone, buildAdvisory({ validTo: '2027-01-08T03:00:00.000Z' })] })

    await pressControl('Draw on the map')

    expect(getChartFeatures('advisories').map(feature => feature.properties.advisoryId)).toEqual([zone.id])
  })

  it('undoes one step at a time', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    await pressControl('Open the full map')
    await pressChart(WRECK)
    await pressControl('Remove all points')

    await pressControl('Undo')
    await pressControl('Done')

    expect(await saveWaypoints(app)).toEqual([HARBOUR, REEF, WRECK])
  })

  it('adds no waypoint after the 50th', async () => {
    const waypoints = Array.from({ length: 49 }, (_, index) => ({ lat: 10 + index / 100, lon: 75.9 }))
    const app = await renderTripEditor({ ...PLANNED_TRIP, waypoints })
    await pressControl('Open the full map')

    await pressChart(WRECK)
    await pressChart(HARBOUR)

    expect(screen.getByText('A route can have up to 50 points.')).toBeVisible()
    await pressControl('Done')
    await pressControl('Save')
    expect(getStoredTrip(app).waypoints).toHaveLength(50)
  })

  it('requests no forecast while the user taps', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    await pressControl('Open the full map')
    app.api.requests = []

    await pressChart({ lat: 11, lon: 75 })
    await advanceTime(5000)

    expect(app.api.listRequests('GET /weather')).toEqual([])
  })
})
