import { MINUTE_MS } from '@chakara/domain/time/durations'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { createActiveTrip, PALK_BAY_ROUTE, RAMESWARAM_ACCOUNT } from '../support/atSea'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

const NATTIKA_ROUTE = [
  { lat: 10.182, lon: 76.172, label: 'Munambam' },
  { lat: 10.3391, lon: 75.8977, label: 'Off Nattika' },
  { lat: 10.2143, lon: 75.7949 },
  { lat: 9.9365, lon: 75.9484 }
]

async function setMovingPosition(phone, latitude, longitude, accuracy = 8) {
  await phone.setPosition({ lat: latitude, lon: longitude })
  await phone.page.context().setGeolocation({ latitude, longitude, accuracy })
  // Playwright cannot emulate a speed.
  await phone.page.addInitScript(() => Object.defineProperty(GeolocationCoordinates.prototype, 'speed', { value: 3.8 }))
}

async function stopReadings(phone) {
  // Chromium would give a new watcher its cached position.
  await phone.page.evaluate(() => void (navigator.geolocation.watchPosition = () => 0))
  await phone.page.context().setGeolocation(null)
  await phone.page.waitForTimeout(500)
  await phone.advanceTime(4.5 * MINUTE_MS)
}

async function openActiveTrip(phone, backend, account, waypoints, name) {
  await backend.seedSampleData()
  const tripId = await createActiveTrip(backend, account, waypoints, name)
  await phone.signIn(account)
  await phone.restart(`/active-trip/${tripId}`)
  await phone.getControl('End trip').waitFor()
}

async function captureTripAndHelp(phone, state) {
  await captureScreen(phone, `active-trip-${state}`)
  await phone.pressControl('Help')
  await captureScreen(phone, `help-${state}`)
  await phone.pressControl('Back')
}

test('active trip and help with a position', async ({ phone, backend }) => {
  await setMovingPosition(phone, 10.246, 76.06)
  await openActiveTrip(phone, backend, FISHER_ACCOUNT, NATTIKA_ROUTE)
  await phone.page.waitForLoadState('networkidle')
  await phone.setOnline(false)
  await captureTripAndHelp(phone, 'offline')
  await stopReadings(phone)
  await captureTripAndHelp(phone, 'lost')
})

test('active trip and help without a position', async ({ phone, backend }) => {
  await openActiveTrip(phone, backend, RAMESWARAM_ACCOUNT, PALK_BAY_ROUTE)
  await captureTripAndHelp(phone, 'denied')
  await phone.page.context().grantPermissions(['geolocation'])
  await phone.pressControl('Turn on location')
  await phone.getText('Looking for GPS').waitFor()
  await captureTripAndHelp(phone, 'searching')
  await phone.restart('/active-trip/unknown')
  await captureScreen(phone, 'active-trip-not-found')
})

test('active trip with long text and a weak signal', async ({ phone, backend }) => {
  const waypoints = [NATTIKA_ROUTE[0], { lat: 12.5, lon: 72, label: 'Second ridge north-west of the old wreck' }]
  await setMovingPosition(phone, 10.246, 76.06, 1800)
  await openActiveTrip(phone, backend, FISHER_ACCOUNT, waypoints, 'Long-line trip to the banks north of Lakshadweep')
  await phone.setOnline(false)
  await captureScreen(phone, 'active-trip-long-text')
})

test('boundary warning', async ({ phone, backend }) => {
  await setMovingPosition(phone, 9.282, 79.45)
  await openActiveTrip(phone, backend, RAMESWARAM_ACCOUNT, PALK_BAY_ROUTE)
  await captureScreen(phone, 'boundary-caution')
  await phone.setPosition({ lat: 9.282, lon: 79.51 })
  await captureScreen(phone, 'boundary-alarm')
  await phone.pressControl('Log catch')
  await phone.pressControl('Other')
  await captureScreen(phone, 'boundary-alarm-modal')
  await phone.setPosition({ lat: 9.282, lon: 79.535 })
  await phone.restart('/')
  await phone.getText('You have crossed the Sri Lanka boundary').waitFor()
  await captureScreen(phone, 'boundary-beyond')
  await stopReadings(phone)
  await captureScreen(phone, 'boundary-lost')
})
