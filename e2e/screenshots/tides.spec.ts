import { DAY_MS } from '@chakara/domain/time/durations'

import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

async function openTides(phone, expectedText = /^Tides from/) {
  await phone.restart('/tides')
  await phone.getText(expectedText).waitFor()
}

test.beforeEach(({ backend }) => backend.seedSampleData())

test('tides', async ({ phone }) => {
  await phone.setPosition({ lat: 10.182, lon: 76.172 })
  await phone.signIn()
  await openTides(phone)
  await captureScreen(phone, 'tides')
  await phone.pressControl('Fri 30 Oct')
  await captureScreen(phone, 'tides-later-day')
  await phone.pressControl(/^Tide station/)
  await captureScreen(phone, 'tides-stations')
  await phone.setOnline(false)
  await phone.pressControl(/^Veraval/)
  await phone.getText('Tides not downloaded').waitFor()
  await captureScreen(phone, 'tides-offline')
  await phone.setPosition({ lat: 13, lon: 69 })
  await openTides(phone, 'No tide station near')
  await captureScreen(phone, 'tides-no-station')
})

test('tides with location denied', async ({ phone, backend }) => {
  await backend.pool.query(
    `UPDATE tide_stations SET name = 'Kochi (Willingdon Island, North Tanker Berth)' WHERE region = 'kerala'`
  )
  await backend.pool.query(
    `DELETE FROM tide_events WHERE time BETWEEN '2026-10-10 15:00+05:30' AND '2026-10-12 00:00+05:30'`
  )
  await phone.page.route(/\/api\/tides\?/, () => {})
  await phone.signIn()
  await openTides(phone, /^Kochi \(/)
  await captureScreen(phone, 'tides-loading')
  await phone.page.unrouteAll()
  await openTides(phone)
  await captureScreen(phone, 'tides-denied')
  await phone.setOnline(false)
  await phone.advanceTime(3 * DAY_MS)
  await captureScreen(phone, 'tides-stale-gap')
  await phone.pressControl('Sun 11 Oct')
  await captureScreen(phone, 'tides-missing-day')
  await phone.advanceTime(50 * DAY_MS)
  await captureScreen(phone, 'tides-ended')
})
