import { LANGUAGE_CODES } from '@chakara/domain/account/languages'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { createActiveTrip } from '../support/atSea'
import { captureScreen, MEDIUM_VIEWPORT } from '../support/captureScreen'
import { test } from '../support/fixtures'

const VARIANTS = LANGUAGE_CODES.map(language => ({ language, viewport: MEDIUM_VIEWPORT }))
const WAYPOINTS = [
  { lat: 10.182, lon: 76.172 },
  { lat: 10.3391, lon: 75.8977 }
]

test('the main screens in every language', async ({ phone, backend }) => {
  await backend.seedSampleData()
  const tripId = await createActiveTrip(backend, FISHER_ACCOUNT, WAYPOINTS, 'Nattika')
  await phone.setPosition({ lat: 10.246, lon: 76.06 })
  await phone.getText('Chakara').waitFor()
  await captureScreen(phone, 'languages-sign-in', VARIANTS)

  await phone.signIn()
  await phone.getText(/^Tide at/).waitFor()
  await captureScreen(phone, 'languages-home', VARIANTS)

  await phone.restart('/weather')
  await phone.getText('Wind and gusts').waitFor()
  await captureScreen(phone, 'languages-weather', VARIANTS)

  await phone.restart('/advisories')
  await phone.getControl(/deep/).first().click()
  await captureScreen(phone, 'languages-advisory', VARIANTS)

  await phone.restart(`/active-trip/${tripId}`)
  await phone.getControl('End trip').waitFor()
  await captureScreen(phone, 'languages-active-trip', VARIANTS)
})
