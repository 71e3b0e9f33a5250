import { HOUR_MS } from '@chakara/domain/time/durations'

import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

test('map without a position', async ({ backend, phone }) => {
  await backend.seedSampleData()
  await phone.signIn()
  await phone.openTab('Map')
  await captureScreen(phone, 'map')
  await phone.pressControl('Map layers')
  await captureScreen(phone, 'map-layers')
  await phone.restart('/advisories')
  await phone.getControl(/deep/).first().click()
  await phone.pressControl('Show on the map')
  await captureScreen(phone, 'map-sheet')
  await phone.selectOption('Region', 'Odisha')
  await phone.pressControl('Show my position')
  await captureScreen(phone, 'map-warning-denied')
  await phone.setOnline(false)
  await phone.pressControl('Show my position')
  await phone.selectOption('Region', 'Gujarat')
  await captureScreen(phone, 'map-not-downloaded')
})

test('map at sea', async ({ backend, phone }) => {
  await backend.seedSampleData()
  await phone.setPosition({ lat: 10.24, lon: 76.02 })
  await phone.signIn()
  await phone.restart('/advisories?type=current')
  await phone.getControl(/knots/).first().click()
  await phone.pressControl('Show on the map')
  await phone.setOnline(false)
  await phone.advanceTime(9 * HOUR_MS)
  await phone.restart(phone.page.url())
  await captureScreen(phone, 'map-offline')
  await phone.pressControl('Close')
  await phone.page.context().setGeolocation(null)
  await phone.advanceTime(HOUR_MS)
  await captureScreen(phone, 'map-position-lost')
  await phone.restart('/map')
  await phone.pressControl('Show my position')
  await captureScreen(phone, 'map-searching')
})
