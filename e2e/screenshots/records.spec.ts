import { MINUTE_MS } from '@chakara/domain/time/durations'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { seedSampleRecords } from '../../dev/sampleData/records'
import { captureScreen } from '../support/captureScreen'
import { pressChart } from '../support/chart'
import { test } from '../support/fixtures'

const LONG_SPECIES = 'Narrow-barred Spanish mackerel from the outer bank, second grade'

async function openSampleRecords(phone, backend) {
  await seedSampleRecords(backend.pool, await backend.prepareAccount(FISHER_ACCOUNT), backend.getCurrentTime())
  await phone.signIn()
  await phone.openTab('Records')
  await phone.getText('October so far').waitFor()
}

/** Makes the server reject each catch, by raising its weight above the limit in transit. */
function invalidateCatchUploads({ page }) {
  return page.route('/api/sync', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        .replace(/"weightKg":[\d.]+/, '"weightKg":9000')
    })
  )
}

test('records', async ({ phone, backend }) => {
  await openSampleRecords(phone, backend)
  await captureScreen(phone, 'records')
  await phone.pressControl(/^October so far/)
  await captureScreen(phone, 'catch-totals')
  await phone.pressControl(/^August/, 'radio')
  await captureScreen(phone, 'catch-totals-earlier-month')
  await phone.pressControl('Back')
  await phone.pressControl(/^Seer fish.*12\.5\skg/)
  await captureScreen(phone, 'catch-edit')
  await phone.pressControl('Back')
  await phone.pressControl('Vessels', 'radio')
  await captureScreen(phone, 'vessels')
  await phone.pressControl(/^Sea Star/)
  await captureScreen(phone, 'vessel-edit')
})

test('new catch', async ({ phone }) => {
  await phone.page.context().grantPermissions(['geolocation'])
  await phone.signIn()
  await phone.openTab('Records')
  await phone.pressControl('Log catch')
  await captureScreen(phone, 'catch-gps-searching')
  await phone.setPosition({ lat: 10.22337, lon: 76.09968 })
  await phone.pressControl('Seer fish')
  await phone.typeText('Count', '3')
  await phone.typeText('Weight', '12.5')
  await phone.getText('From GPS, within 8 m').waitFor()
  await captureScreen(phone, 'catch-new')
  await phone.page.context().setGeolocation(null)
  await phone.advanceTime(2 * MINUTE_MS)
  await phone.getText('GPS lost').waitFor()
  await captureScreen(phone, 'catch-gps-lost')
  await phone.pressControl('Remove position')
  await captureScreen(phone, 'catch-no-position')
  await phone.pressControl('Map')
  await pressChart(phone, { lat: 10.2, lon: 76.05 })
  await captureScreen(phone, 'catch-position-picker')
  await phone.pressControl('Use this position')
  await phone.pressControl('Other')
  await captureScreen(phone, 'catch-species')
  await phone.typeText('Search, or type any name', 'tuna')
  await captureScreen(phone, 'catch-species-search')
  await phone.pressControl('Yellowfin tuna')
  await phone.setOnline(false)
  await phone.pressControl('Save catch')
  await captureScreen(phone, 'records-offline')
})

test('rejected catch with long text', async ({ phone, backend }) => {
  await openSampleRecords(phone, backend)
  await invalidateCatchUploads(phone)
  await phone.pressControl('Log catch')
  await phone.pressControl('Other')
  await phone.typeText('Search, or type any name', LONG_SPECIES)
  await phone.pressControl(`Use “${LONG_SPECIES}”`)
  await phone.typeText('Weight', '4875.25')
  await phone.typeText('Count', '12500')
  await phone.pressControl('Save catch')
  await phone.getText('Not accepted').waitFor()
  await captureScreen(phone, 'records-rejected')
  await phone.pressControl(/Not accepted/)
  await captureScreen(phone, 'catch-rejected')
  await phone.restart('/catch-totals')
  await captureScreen(phone, 'catch-totals-long-text')
})

test('records of a new user', async ({ phone }) => {
  await phone.signIn({ ...FISHER_ACCOUNT, recordKeeping: false })
  await phone.openTab('Records')
  await captureScreen(phone, 'records-off')
  await phone.pressControl('Keep my records', 'switch')
  await captureScreen(phone, 'records-empty')
  await phone.pressControl('Log catch')
  await phone.pressControl('Save catch')
  await captureScreen(phone, 'catch-errors-location-denied')
  await phone.pressControl('Back')
  await phone.pressControl('Vessels', 'radio')
  await captureScreen(phone, 'vessels-empty')
  await phone.pressControl('Add vessel')
  await phone.pressControl('Save vessel')
  await captureScreen(phone, 'vessel-errors')
  await phone.restart('/catch/unknown')
  await captureScreen(phone, 'catch-not-found')
})

test('record download', async ({ phone }) => {
  const pendingRoutes = []
  await phone.page.route('/api/sync', route => pendingRoutes.push(route))
  await phone.signIn()
  await phone.openTab('Records')
  await captureScreen(phone, 'records-downloading')
  await phone.page.route('/api/sync', route => route.abort())
  await Promise.all(pendingRoutes.map(route => route.abort()))
  await phone.getControl('Try again').waitFor()
  await captureScreen(phone, 'records-download-failed')
})
