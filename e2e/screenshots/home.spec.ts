import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

test('Home with sample data', async ({ phone, backend }) => {
  await backend.seedSampleData()
  await phone.setPosition(FISHER_ACCOUNT.landingCentre)
  await phone.signIn()
  await phone.getText(/^Tide at/).waitFor()
  await captureScreen(phone, 'home')
  await phone.selectOption('Region', 'Odisha')
  await phone.getText(/^Official warning/).waitFor()
  await captureScreen(phone, 'home-warning')
  await phone.selectOption('Region', 'North Andhra Pradesh')
  await captureScreen(phone, 'home-long-text')
  await phone.selectOption('Region', 'Kerala')
  await phone.setOnline(false)
  await phone.advanceTime(9 * HOUR_MS)
  await captureScreen(phone, 'home-offline')
  await phone.advanceTime(9 * DAY_MS)
  await captureScreen(phone, 'home-ended')
  await phone.page.clock.setSystemTime('2026-01-01T00:00:00+05:30')
  await phone.restart()
  await captureScreen(phone, 'home-wrong-clock')
  await phone.openTab('Map')
  await captureScreen(phone, 'map-wrong-clock')
})

test('Home without stored data', async ({ phone }) => {
  const dataUrlPattern = /\/api\/(weather|advisories|tide)/
  await phone.page.route(dataUrlPattern, () => {})
  await phone.signIn()
  await captureScreen(phone, 'home-loading')
  await phone.page.route(dataUrlPattern, route => route.fulfill({ status: 503 }))
  await phone.restart()
  await phone.getText('Could not update').waitFor()
  await captureScreen(phone, 'home-error')
  await phone.page.unroute(dataUrlPattern)
  await phone.pullToRefresh()
  await phone.getText('No fishing zones yet').waitFor()
  await captureScreen(phone, 'home-empty-denied')
})
