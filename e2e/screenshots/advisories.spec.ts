import { HOUR_MS } from '@chakara/domain/time/durations'

import { createAdvisoryPublisher } from '../support/advisoryPublisher'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

async function captureDetail(phone, rowName, name) {
  await phone.getControl(rowName).first().click()
  await captureScreen(phone, name)
  await phone.pressControl('Back')
}

test('advisories of each type', async ({ backend, phone }) => {
  await backend.seedSampleData()
  await phone.signIn()
  await phone.restart('/advisories')
  await captureScreen(phone, 'advisories')
  await captureDetail(phone, /deep/, 'advisory-zone')
  await captureDetail(phone, /Ended yesterday/, 'advisory-expired')
  await phone.pressControl(/^Blooms/)
  await captureDetail(phone, /Moderate bloom/, 'advisory-bloom')
  await phone.restart('/advisories?type=current')
  await captureScreen(phone, 'advisories-currents')
  await captureDetail(phone, /knots/, 'advisory-current')
  await phone.restart('/advisories?type=warning&region=odisha')
  await captureScreen(phone, 'advisories-warnings')
  await captureDetail(phone, /High wave warning/, 'advisory-warning')
  await phone.restart('/advisories?region=south-andhra-pradesh')
  await phone.getText(/^Includes/).waitFor()
  await phone.setOnline(false)
  await phone.advanceTime(9 * HOUR_MS)
  await captureScreen(phone, 'advisories-offline')
})

test('advisories without zones', async ({ backend, phone }) => {
  const { publishAdvisory } = await createAdvisoryPublisher(backend)
  const notice = { type: 'no_pfz', geometry: null, title: 'No advisory for Kerala' }
  await phone.signIn()
  await phone.restart('/advisories')
  await captureScreen(phone, 'advisories-not-published')
  await publishAdvisory({ ...notice, reason: 'cloud_cover' })
  await phone.pressControl('Try again')
  await captureScreen(phone, 'advisories-cloud')
  await captureDetail(phone, 'Read the notice', 'advisory-no-zones')
  await publishAdvisory({ ...notice, reason: 'fishing_ban' })
  await publishAdvisory({ validTo: '2026-10-06T23:59:00+05:30', depthM: 28 })
  await publishAdvisory({
    title: 'Between the Azhikode breakwater and the wreck buoy off Cherai, on the edge of the mud bank',
    validFrom: '2026-10-08T06:00:00+05:30',
    validTo: '2026-10-09T06:00:00+05:30'
  })
  await phone.pullToRefresh()
  await captureScreen(phone, 'advisories-ban')
  await captureDetail(phone, /Azhikode/, 'advisory-long-text')
  await phone.page.route('/api/advisories*', () => {})
  await phone.selectOption('Region', 'Gujarat')
  await captureScreen(phone, 'advisories-loading')
  await phone.setOnline(false)
  await captureScreen(phone, 'advisories-not-downloaded')
})

test('missing advisory', async ({ phone }) => {
  await phone.signIn()
  await phone.restart('/advisories/unknown?region=kerala')
  await captureScreen(phone, 'advisory-withdrawn')
  await phone.page.route('/api/advisories*', () => {})
  await phone.restart('/advisories/unknown?region=kerala')
  await captureScreen(phone, 'advisory-loading')
  await phone.setOnline(false)
  await captureScreen(phone, 'advisory-not-downloaded')
})
