import { screen } from '@testing-library/react-native'
import { NIGHT_COLORS } from '@constants/colors'

import { renderStoredApp, STORED_IDS } from '@testSupport/storedData'

async function reconnectAndListRequests(route) {
  const app = await renderStoredApp('/settings/disclaimer')
  await app.setOnline(true)

  return app.api.listRequests(route)
}

describe('data stored in format version 1', () => {
  it.each([
    ['the profile', '/settings', 'Munambam, Kerala'],
    ['the pending profile change', '/settings', 'Nautical miles, knots'],
    ['the alert subscription', '/settings/alerts', /takes effect when you have a signal/],
    ['the tickets', '/settings/support', 'Please show us the map.'],
    ['the advisories', '/advisories', /Off\sMunambam/],
    ['the forecast', '/weather', /Weather data by Open-Meteo.com/],
    ['the tides', '/tides', /14:30/],
    ['the next waypoint', `/active-trip/${STORED_IDS.trip}`, /Reef/]
  ])('shows %s offline', async (_description, url, expectedText) => {
    await renderStoredApp(url)

    expect(screen.getAllByText(expectedText)[0]).toBeVisible()
  })

  it('keeps the preferences', async () => {
    await renderStoredApp('/settings')

    expect(screen.getByText('Units')).toHaveStyle({ color: NIGHT_COLORS.text })
  })

  it.each([
    ['vessels', { name: 'St. Antony', registrationNo: 'IND-KL-04-MO-1234', lengthM: 9.5, engineHp: 25, crewCount: 4 }],
    ['trips', { status: 'active', vesselId: STORED_IDS.vessel, waypoints: [{ lon: 76.172 }, { lon: 75.9 }] }],
    ['catches', { species: 'Squid', weightKg: 12.5, count: 40, lat: 10.182, lon: 75.9, notes: 'First haul' }]
  ])('keeps the %s', async (collection, expectedRecord) => {
    const app = await renderStoredApp('/settings/disclaimer')

    expect(app.getSession().syncEngine.listRecords(collection)).toMatchObject([expectedRecord])
  })

  it('uploads the pending edit and deletion with the stored token and cursor', async () => {
    const [request] = await reconnectAndListRequests('POST /sync')

    expect(request).toMatchObject({
      headers: { Authorization: 'Bearer token' },
      body: { cursor: 1, mutations: [{ id: STORED_IDS.catch, record: { weightKg: 12.5 } }, { record: null }] }
    })
  })

  it('uploads the crash report', async () => {
    expect(await reconnectAndListRequests('POST /diagnostics')).toMatchObject([{ body: { errorName: 'TypeError' } }])
  })
})
