import { HOUR_MS } from '@chakara/domain/time/durations'
import { screen } from 'expo-router/testing-library'

import { ErrorResponse } from '@testSupport/fakeApi'
import { buildAdvisory, buildForecast, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressChart, pressControl, typeText } from '@testSupport/userActions'
import {
  CALM_HOUR,
  getStoredTrip,
  HARBOUR,
  PLANNED_TRIP,
  renderTripEditor,
  TRIP_ID
} from '../../Trips/__tests__/tripFixtures'

/** 350 km west of the harbour, in Lakshadweep. */
const OFFSHORE_POSITION = { lat: 10.2, lon: 73 }

async function drawOffshoreWaypoint() {
  await pressControl('Open the full map')
  await pressChart(OFFSHORE_POSITION)
  await pressControl('Done')
}

/** Wind of 54 km/h west of 74° E, and 18 km/h elsewhere. */
function respondWithOffshoreWind({ query }) {
  const position = { lat: Number(query.lat), lon: Number(query.lon) }

  return buildForecast(position, Date.now(), () => ({ ...CALM_HOUR, windSpeedMps: position.lon < 74 ? 15 : 5 }))
}

describe('the route forecast', () => {
  it('shows the worst wind and waves between departure and return', async () => {
    const hours = { '2027-01-09T05:00:00.000Z': { windSpeedMps: 12.5, waveHeightM: 2.4 } }
    await renderTripEditor(PLANNED_TRIP, { getHourOverrides: ({ time }) => ({ ...CALM_HOUR, ...hours[time] }) })

    for (const text of ['45 km/h', '2.4 m', 'Strong wind', 'Waves 2.4 m']) expect(screen.getByText(text)).toBeVisible()
    expect(screen.getAllByText('9 Jan, 10:30')).toHaveLength(2)
  })

  it('follows a changed route after the debounce delay', async () => {
    await renderTripEditor(PLANNED_TRIP, { handlers: { 'GET /weather': respondWithOffshoreWind } })
    await drawOffshoreWaypoint()
    expect(screen.queryByText('54 km/h')).toBeNull()

    await advanceTime(2000)

    expect(screen.getByText('54 km/h')).toBeVisible()
  })

  it('states its age offline, as the advisories do', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)

    await app.restart(`/trip/${TRIP_ID}`, { isOnline: false, currentTime: TEST_TIME + 5 * HOUR_MS })

    expect(screen.getAllByText('Offline · Last updated 5 hours ago')).toHaveLength(2)
  })

  it('says that the weather is unknown when nothing is stored', async () => {
    await renderTripEditor(PLANNED_TRIP, { isOnline: false })

    expect(screen.getByText(/The wind and waves are not known/)).toBeVisible()
  })

  it('says when it covers only part of the route', async () => {
    function respondNearCoast(request) {
      if (request.query.lon < 75) throw new ErrorResponse(503, 'forecast_unavailable')

      return respondWithOffshoreWind(request)
    }
    const trip = { ...PLANNED_TRIP, waypoints: [HARBOUR, OFFSHORE_POSITION] }
    await renderTripEditor(trip, { handlers: { 'GET /weather': respondNearCoast } })

    expect(screen.getByText(/Part of the route has no forecast/)).toBeVisible()
  })

  it('says when the waves are missing', async () => {
    await renderTripEditor(PLANNED_TRIP, { getHourOverrides: () => ({ waveHeightM: null }) })

    expect(screen.getByText('There is no wave forecast for this trip.')).toBeVisible()
  })

  it.each([
    ['09', '20', /The forecast ends on 14 Jan, 23:30, before you return/],
    ['18', '20', /The forecast covers only 7 days/],
    ['02', '03', /The return time has passed/]
  ])('explains a trip from %s to %s January with %s', async (startDay, endDay, expected) => {
    const [plannedStart, plannedEnd] = [startDay, endDay].map(day => `2027-01-${day}T00:00:00Z`)
    await renderTripEditor({ ...PLANNED_TRIP, plannedStart, plannedEnd })

    expect(screen.getByText(expected)).toBeVisible()
  })
})

describe('the route advisories', () => {
  const buildLineZone = (title, lon) =>
    buildAdvisory({ title, geometry: { type: 'LineString', coordinates: [10.1, 10.3].map(lat => [lon, lat]) } })

  it('lists warnings, then those at a waypoint, then those crossed', async () => {
    const advisories = [
      buildLineZone('Test: beyond', 75.7),
      buildLineZone('Test: crossed', 76.03),
      buildLineZone('Test: at the reef', 75.9),
      buildAdvisory({ title: 'Test: high waves', type: 'warning', geometry: null })
    ]
    await renderTripEditor(PLANNED_TRIP, { advisories })

    expect(screen.getAllByText(/^(Test:|Warnings for|Along the|Crossed)/).map(text => text.props.children)).toEqual([
      'Warnings for this coast',
      'Test: high waves',
      'Along the route',
      'Test: at the reef',
      'Crossed between points',
      'Test: crossed'
    ])
  })

  it('does not claim that there are none before they are downloaded', async () => {
    await renderTripEditor(PLANNED_TRIP, { isOnline: false })

    expect(screen.getByText(/Advisories for some or all of this route are not on this phone/)).toBeVisible()
    expect(screen.queryByText('No advisories at your points.')).toBeNull()
  })

  it('does not claim that there are none when the download is more than a day old', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)

    await app.restart(`/trip/${TRIP_ID}`, { isOnline: false, currentTime: TEST_TIME + 25 * HOUR_MS })

    expect(screen.getByText(/more than a day old/)).toBeVisible()
    expect(screen.queryByText('No advisories at your points.')).toBeNull()
  })

  it('says when one ends before the departure', async () => {
    await renderTripEditor(PLANNED_TRIP, { advisories: [buildAdvisory({ validTo: '2027-01-08T18:00:00.000Z' })] })

    expect(screen.getByText(/end before you leave/)).toBeVisible()
  })
})

it('shows the disclaimer before the route has a waypoint', async () => {
  await renderApp('/trip/new')

  expect(screen.getByText(/^Advice only/)).toBeVisible()
})

describe('saving', () => {
  it('stores the forecasts of the route for use offline', async () => {
    const app = await renderTripEditor(PLANNED_TRIP, { handlers: { 'GET /weather': respondWithOffshoreWind } })
    await drawOffshoreWaypoint()

    await pressControl('Save')
    await app.restart(`/trip/${TRIP_ID}`, { isOnline: false })

    expect(screen.getByText('54 km/h')).toBeVisible()
  })

  it('does not wait for the forecasts', async () => {
    const app = await renderTripEditor(PLANNED_TRIP, { handlers: { 'GET /weather': () => new Promise(() => {}) } })
    await typeText('Trip name', 'Night trip')

    await pressControl('Save')

    expect(getStoredTrip(app).name).toBe('Night trip')
    expect(screen).toHavePathname('/trips')
  })
})
