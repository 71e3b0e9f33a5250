import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { expect, test } from '../support/fixtures'

/** Leaves the editor open on a route from (10.00, 76.00) to (10.00, 76.10). */
async function enterNewTrip(phone) {
  await phone.signIn()
  await phone.openTab('Trips')
  await phone.pressControl('New trip')
  await phone.typeText('Trip name', 'Morning trip')
  for (const longitude of ['76.00', '76.10']) {
    await phone.pressControl('Add point')
    await phone.typeText('Latitude', '10.00')
    await phone.typeText('Longitude', longitude)
    await phone.pressControl('Done')
  }
}

async function listServerStatuses(api) {
  const { data } = await api.get('/trips')

  return data.records.map(trip => trip.status)
}

test('check 2, records off: Trips shows an explanation and a switch, and no New trip button', async ({ phone }) => {
  await phone.signIn({ ...FISHER_ACCOUNT, recordKeeping: false })

  await phone.openTab('Trips')

  await expect(phone.getText(/^Record-keeping is off/)).toBeVisible()
  await expect(phone.getControl('Keep my records', 'switch')).toBeVisible()
  await expect(phone.getControl('New trip')).toBeHidden()
})

// The haversine distance is 10.9506 km. It rounds to 11.0 km; only truncation would give 10.9.
test('check 3, route distance: 11.0 km becomes 5.9 nm after switching units', async ({ phone }) => {
  await enterNewTrip(phone)
  await expect(phone.getText('11.0 km in total')).toBeVisible()
  await phone.pressControl('Save')

  await phone.openTab('Settings')
  await phone.pressControl('Units')
  await phone.pressControl('Nautical miles, knots')
  await phone.openTab('Trips')
  await phone.pressControl(/Morning trip/)

  await expect(phone.getText('5.9 nm in total')).toBeVisible()
})

test('check 4, invalid dates: a return before the departure is refused with an inline error', async ({ phone }) => {
  await enterNewTrip(phone)
  await phone.pickDateTime('Leave', '2026-10-08T04:00')
  await phone.pickDateTime('Return', '2026-10-08T01:00')

  await phone.pressControl('Save')

  await expect(phone.getText('Return must be after you leave.')).toBeVisible()
  await phone.restart('/trips')
  await expect(phone.getText('No trips yet')).toBeVisible()
})

test('check 5, trip states: Start and End complete the trip and lock its waypoints', async ({ phone, backend }) => {
  const api = await backend.createApiClient(FISHER_ACCOUNT)
  await enterNewTrip(phone)
  await phone.pressControl('Save')
  await phone.pressControl(/Morning trip/)
  await expect(phone.getControl(/Point 2/)).toBeVisible()

  await phone.pressControl('Start trip')
  await expect.poll(() => listServerStatuses(api)).toEqual(['active'])
  await phone.pressControl('End trip')
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'End trip' }).click()

  await expect.poll(() => listServerStatuses(api)).toEqual(['completed'])
  await expect(phone.getText('Point 2')).toBeVisible()
  await expect(phone.getText('Completed')).toBeVisible()
  await expect(phone.getControl(/Point 2|Add point/)).toHaveCount(0)
})
