import { DAY_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { createTideHandlers } from '@features/Tides/__tests__/tideHandlers'
import { act } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { buildAdvisory, MUNAMBAM, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, flushUpdates, pullToRefresh } from '@testSupport/userActions'
import { AxiosError } from 'axios'

import { prefetchOfflineData } from '../prefetchOfflineData'

const DATA_ROUTES = ['GET /advisories', 'GET /tide-stations', 'GET /tides', 'GET /weather']

function buildZone(lon) {
  return buildAdvisory({ geometry: { type: 'Point', coordinates: [lon, 10.2] } })
}

function renderWithTides(options) {
  return renderApp('/tides', { position: MUNAMBAM, handlers: createTideHandlers(), ...options })
}

/** Returns each request since the previous call as its path and parameter values. */
function takeDataRequests(api) {
  const requests = api.requests.splice(0).filter(({ route }) => DATA_ROUTES.includes(route))

  return requests.map(({ route, query }) => [route.replace('GET /', ''), ...Object.values(query)].join(' '))
}

async function renderAfterPrefetch(options) {
  const app = await renderWithTides(options)
  takeDataRequests(app.api)

  return app
}

function suspendResponses(api, routes) {
  for (const route of routes) api.handlers[route] = () => new Promise(() => {})
}

describe('the offline prefetch', () => {
  it('requests the forecast for the route of a planned trip', async () => {
    const waypoints = [MUNAMBAM, { lat: 10.5, lon: 75.5 }]
    const times = { plannedStart: '2027-01-09T00:00:00Z', plannedEnd: '2027-01-09T10:00:00Z' }

    const { api } = await renderWithTides({
      records: { trips: [{ name: 'North', status: 'planned', waypoints, ...times }] }
    })

    expect(takeDataRequests(api)).toContain('weather 10.5 75.5')
  })

  it('requests advisories, tides, and forecasts for the landing centre and the five nearest zones', async () => {
    const { api } = await renderWithTides({ advisories: [75.3, 75.4, 75.5, 75.6, 75.7, 75.8].map(buildZone) })

    expect(takeDataRequests(api).sort()).toEqual([
      'advisories kerala',
      'advisories south-tamil-nadu',
      'tide-stations',
      'tides kochi 2027-01-07 49',
      'weather 10.2 75.4',
      'weather 10.2 75.5',
      'weather 10.2 75.6',
      'weather 10.2 75.7',
      'weather 10.2 75.8',
      'weather 10.2 76.15',
      'weather 10.45 75.9'
    ])
  })

  it('requests the home region and its neighbour while another region is viewed', async () => {
    const app = await renderAfterPrefetch({ profile: { landingCentre: { name: 'Vizhinjam', lat: 8.38, lon: 76.99 } } })
    act(() => app.getSession().viewedRegionStore.setState({ regionId: 'goa' }))

    await advanceTime(DAY_MS)
    await act(() => prefetchOfflineData(app.getSession()))

    expect(takeDataRequests(app.api)).toEqual(
      expect.arrayContaining(['advisories kerala', 'advisories south-tamil-nadu'])
    )
  })

  it('sends nothing after a restart while the data is fresh', async () => {
    const app = await renderAfterPrefetch({ advisories: [buildZone(75.8)] })

    await app.restart('/', { currentTime: TEST_TIME + 4 * MINUTE_MS })

    expect(takeDataRequests(app.api)).toEqual([])
  })

  it('requests the forecast of a new zone', async () => {
    const { api } = await renderAfterPrefetch()
    api.advisories = [buildZone(75.8)]

    await pullToRefresh()

    expect(takeDataRequests(api)).toContain('weather 10.2 75.8')
  })

  it('requests the tides and the forecast of a new landing centre', async () => {
    const app = await renderAfterPrefetch()

    act(() => app.getSession().profileStore.updateProfile({ landingCentre: { name: 'Tanur', lat: 11, lon: 75.85 } }))
    await flushUpdates()

    expect(takeDataRequests(app.api)).toEqual(['tides beypore 2027-01-07 49', 'weather 11 75.85'])
  })

  it('starts when the signal returns', async () => {
    const app = await renderWithTides({ isOnline: false })

    await app.setOnline(true)

    expect(takeDataRequests(app.api)).toContain('weather 10.2 76.15')
  })

  it("waits for Home's requests, which go out in parallel", async () => {
    const app = await renderAfterPrefetch({ advisories: [buildZone(75.8)] })
    suspendResponses(app.api, DATA_ROUTES)

    await app.restart('/', { currentTime: TEST_TIME + DAY_MS })

    expect(takeDataRequests(app.api).sort()).toEqual([
      'advisories kerala',
      'advisories south-tamil-nadu',
      'tide-stations',
      'tides kochi 2027-01-08 49',
      'weather 10.2 76.15'
    ])
  })

  it('requests one forecast at a time', async () => {
    const app = await renderWithTides({ isOnline: false, advisories: [buildZone(75.8)] })
    suspendResponses(app.api, ['GET /weather'])

    await app.setOnline(true)

    expect(app.api.listRequests('GET /weather')).toHaveLength(1)
  })

  it.each([
    ['continues after status 503', new ErrorResponse(503, 'forecast_unavailable'), 2],
    ['stops after a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT), 1]
  ])('%s', async (_description, error, expectedCount) => {
    const app = await renderAfterPrefetch()
    app.api.handlers['GET /weather'] = () => Promise.reject(error)
    jest.setSystemTime(TEST_TIME + DAY_MS)

    await act(() => prefetchOfflineData(app.getSession()))

    expect(app.api.listRequests('GET /weather')).toHaveLength(expectedCount)
  })
})

describe('a start on a weak link', () => {
  it("sends only the sync beside Home's requests", async () => {
    const app = await renderAfterPrefetch()
    suspendResponses(app.api, DATA_ROUTES)

    await app.restart('/', { currentTime: TEST_TIME + DAY_MS })

    expect(new Set(app.api.requests.map(({ route }) => route))).toEqual(new Set([...DATA_ROUTES, 'POST /sync']))
  })
})
