import { EDITOR_ACCOUNT } from '../../dev/sampleData/accounts'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

async function openSettings(phone, account) {
  await phone.signIn(account)
  await phone.openTab('Settings')
}

test('settings', async ({ createPhone }) => {
  const phone = await createPhone({ permissions: ['notifications'] })
  await openSettings(phone)
  await phone.pressControl('Alerts')
  await phone.pressControl('Karnataka', 'checkbox')
  await captureScreen(phone, 'alerts')
  await phone.pressControl('Back')
  await captureScreen(phone, 'settings')
  await phone.pressControl('Screen')
  await captureScreen(phone, 'settings-theme')
  await phone.pressControl('Close')
  await phone.pressControl('Profile')
  await captureScreen(phone, 'settings-profile')
  await phone.pressControl('Back')
  await phone.pressControl('Safety disclaimer')
  await captureScreen(phone, 'settings-disclaimer')
  await phone.pressControl('Back')
  await phone.pressControl('Privacy and data sources')
  await captureScreen(phone, 'settings-privacy')
  await phone.getText(/^Chakara version/).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'settings-credits')
})

test('settings of an editor with long names, offline and without notifications', async ({ phone }) => {
  await openSettings(phone, {
    ...EDITOR_ACCOUNT,
    displayName: 'Muthukrishnan Venkatasubramaniam Pillai',
    homeRegion: 'south-andhra-pradesh',
    landingCentre: { name: 'Nizampatnam Fishing Harbour North Jetty', lat: 15.88, lon: 80.64 }
  })
  await captureScreen(phone, 'settings-editor')
  await phone.setOnline(false)
  await phone.pressControl('Alerts')
  await phone.pressControl('Gujarat', 'checkbox')
  await captureScreen(phone, 'alerts-denied-offline')
  await phone.pressControl('Back')
  await phone.pressControl('Keep my records', 'switch')
  await phone.pressControl('Sign out')
  await captureScreen(phone, 'settings-sign-out')
})

test('support', async ({ phone, backend }) => {
  await openSettings(phone)
  await phone.pressControl('Ask for help or training')
  await phone.pressControl('Send request')
  await captureScreen(phone, 'support-empty-error')
  await phone.typeText('Message', 'The tide times for Munambam do not show.')
  await phone.pressControl('Send request')
  await phone.getText('Open').waitFor()
  await backend.pool.query('SELECT close_ticket(id) FROM open_tickets')
  await phone.selectOption('What do you need?', 'Training')
  await phone.typeText('Message', 'Our society has 12 boats. Can someone come to the harbour and show us the map?')
  await phone.pressControl('Send request')
  await captureScreen(phone, 'support-sent')
})

test('support without a response', async ({ phone }) => {
  await phone.page.route('/api/tickets', () => {})
  await openSettings(phone)
  await phone.pressControl('Ask for help or training')
  await captureScreen(phone, 'support-loading')
  await phone.setOnline(false)
  await phone.page.route('/api/tickets', route => route.abort())
  await phone.typeText('Message', 'The tide times for Munambam do not show.')
  await phone.pressControl('Send request')
  await captureScreen(phone, 'support-offline')
})

test('deletion', async ({ phone }) => {
  await openSettings(phone)
  await phone.pressControl('Request data deletion')
  await captureScreen(phone, 'deletion')
  await phone.pressControl('Request deletion')
  await phone.pressControl('Delete')
  await captureScreen(phone, 'deletion-received')
  await phone.pressControl('Back')
  await captureScreen(phone, 'settings-deletion-received')
})

test('not found', async ({ phone }) => {
  await phone.restart('/no-such-page')
  await phone.getText('This page does not exist').waitFor()
  await captureScreen(phone, 'not-found')
})

test('error boundary', async ({ phone }) => {
  // React cannot render an object as text.
  const tickets = [{ id: 'malformed', category: 'problem', status: 'open', message: {} }]
  await phone.page.route('/api/tickets', route => route.fulfill({ json: { tickets } }))
  await openSettings(phone)
  await phone.pressControl('Ask for help or training')
  await phone.getText('Something went wrong').waitFor()
  await captureScreen(phone, 'error-boundary')
})
