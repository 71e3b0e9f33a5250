import { randomUUID } from 'node:crypto'

import { HOUR_MS } from '@chakara/domain/time/durations'
import { toIsoString } from '@chakara/domain/time/ist'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { captureScreen } from '../support/captureScreen'
import { pressChart, waitForCharts } from '../support/chart'
import { test } from '../support/fixtures'

const MUNAMBAM = { lat: 10.182, lon: 76.172, label: 'Munambam' }
const TRIP = {
  name: 'Morning trip',
  status: 'planned',
  plannedStart: '2026-10-07T02:00:00+05:30',
  plannedEnd: '2026-10-07T16:00:00+05:30',
  waypoints: [MUNAMBAM, { lat: 10.34, lon: 75.9 }, { lat: 10.05, lon: 75.88 }, MUNAMBAM]
}

async function createRecord(backend, collection, record) {
  const id = randomUUID()
  const api = await backend.createApiClient(FISHER_ACCOUNT)
  await api.put(`/${collection}/${id}`, { ...record, updatedAt: toIsoString(backend.getCurrentTime()) })

  return id
}

async function captureFromText(phone, text, name) {
  await phone.getText(text).evaluate(element => element.scrollIntoView())
  await captureScreen(phone, name)
}

test('trips without records', async ({ phone }) => {
  await phone.page.route('**/api/sync', () => {})
  await phone.signIn({ ...FISHER_ACCOUNT, recordKeeping: false })
  await phone.openTab('Trips')
  await captureScreen(phone, 'trips-record-keeping-off')
  await phone.pressControl('Keep my records', 'switch')
  await captureScreen(phone, 'trips-loading')
  await phone.page.unroute('**/api/sync')
  await phone.restart('/trips')
  await captureFromText(phone, 'No trips yet', 'trips-empty')
  await phone.restart('/trip/unknown')
  await captureFromText(phone, 'Trip not found', 'trip-not-found')
})

test('trips of every status', async ({ phone, backend }) => {
  await backend.seedSampleData()
  const actualStart = '2026-10-07T02:08:00+05:30'
  const tripId = await createRecord(backend, 'trips', { ...TRIP, status: 'active', actualStart })
  await createRecord(backend, 'catches', { tripId, species: 'Seer fish', weightKg: 42.5, caughtAt: actualStart })
  await createRecord(backend, 'trips', {
    ...TRIP,
    name: 'Off Nattika',
    plannedStart: '2026-10-07T05:00:00+05:30',
    plannedEnd: '2026-10-07T15:30:00+05:30'
  })
  await phone.signIn()
  await phone.openTab('Trips')
  await phone.pressControl(/Today, 05:00/)
  await captureScreen(phone, 'trip-planned')
  await captureFromText(phone, 'Worst wind and waves on the way', 'trip-conditions')
  await phone.pressControl('Back')
  await captureScreen(phone, 'trips')
  await phone.pressControl(/Yesterday/)
  await captureScreen(phone, 'trip-completed')
  await phone.typeText('Sale value', '3,500')
  await phone.typeText('Fuel used', '-4')
  await phone.pressControl('Save')
  await captureFromText(phone, 'At sea', 'trip-loss')
  await phone.restart(`/trip/${tripId}`)
  await phone.getControl('End trip').waitFor()
  await captureScreen(phone, 'trip-active')
})

test('a new trip', async ({ phone, backend }) => {
  await backend.seedSampleData()
  await phone.signIn()
  await phone.openTab('Trips')
  await phone.pressControl('New trip')
  await captureScreen(phone, 'trip-new')
  await phone.pickDateTime('Return', '2026-10-07T01:00')
  await phone.pressControl('Save')
  await captureScreen(phone, 'trip-errors')
  await phone.pressControl('Draw on the map')
  await phone.pressControl('Start at Munambam')
  await waitForCharts(phone)
  for (const position of TRIP.waypoints.slice(1, 3)) await pressChart(phone, position)
  await captureScreen(phone, 'trip-drawing')
  await phone.pressControl('Done')
  await phone.pressControl(/Point 2/)
  await captureFromText(phone, 'Point 2', 'trip-waypoints')
  await phone.pressControl('Add point')
  await phone.typeText('Latitude', '9 75 N')
  await phone.typeText('Longitude', '76 02.5')
  await phone.pressControl('Done')
  await captureScreen(phone, 'trip-waypoint-error')
})

test('a long trip across a boundary', async ({ phone, backend }) => {
  const tripId = await createRecord(backend, 'trips', {
    ...TRIP,
    name: 'Ten days in Palk Bay with the Thangachimadam fishermen’s co-operative society',
    plannedEnd: '2026-10-17T16:00:00+05:30',
    waypoints: [
      { lat: 9.29, lon: 79.33, label: 'Rameswaram fishing jetty, north entrance' },
      { lat: 9.5, lon: 79.7 }
    ]
  })
  await phone.signIn()
  await phone.restart(`/trip/${tripId}`)
  await captureFromText(phone, 'Leave', 'trip-long-text')
  await phone.getText(/The forecast ends/).waitFor()
  await phone.setOnline(false)
  await phone.advanceTime(5 * HOUR_MS)
  await captureFromText(phone, 'Worst wind and waves on the way', 'trip-conditions-stale')
  await phone.advanceTime(8 * 24 * HOUR_MS)
  await captureFromText(phone, 'Worst wind and waves on the way', 'trip-conditions-offline')
  await phone.pressControl('Cancel trip')
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Cancel trip' }).click()
  await captureScreen(phone, 'trip-cancelled')
})
