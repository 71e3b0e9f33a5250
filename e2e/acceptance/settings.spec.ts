import { EDITOR_ACCOUNT } from '../../dev/sampleData/accounts'
import { expect, test } from '../support/fixtures'

const NOTIFICATION_NAME = 'Official warning Read the warning for Kerala before you go to sea.'

async function receiveWarning({ backend, createPhone }) {
  const editor = await backend.createApiClient(EDITOR_ACCOUNT)
  const { data: warning } = await editor.post('/advisories', {
    type: 'warning',
    region: 'kerala',
    validFrom: '2026-10-07T00:00:00+05:30',
    validTo: '2026-10-08T00:00:00+05:30',
    title: 'High waves',
    body: 'Small boats should stay in harbour.',
    sourceAgency: 'Sample data'
  })
  await editor.post('/advisories/publish', { ids: [warning.id] })
  const phone = await createPhone({ permissions: ['notifications'] })
  await phone.signIn()
  await expect(phone.getControl(NOTIFICATION_NAME)).toBeVisible()

  return { editor, phone, warning }
}

test('a press on an alert opens its advisory, also offline', async ({ backend, createPhone }) => {
  const { phone } = await receiveWarning({ backend, createPhone })
  await phone.setOnline(false)

  await phone.pressControl(NOTIFICATION_NAME)

  await expect(phone.page).toHaveURL(/\/advisories\//)
  await expect(phone.getText('Small boats should stay in harbour.')).toBeVisible()
})

test('a withdrawal cancels the alert on display', async ({ backend, createPhone }) => {
  const { editor, phone, warning } = await receiveWarning({ backend, createPhone })

  await editor.post('/advisories/withdraw', { ids: [warning.id] })
  await phone.page.clock.fastForward('05:00')

  await expect(phone.getControl(NOTIFICATION_NAME)).toBeHidden()
})

test('a ticket shows as closed after support closes it', async ({ phone, backend }) => {
  await phone.signIn()
  await phone.openTab('Settings')
  await phone.pressControl('Ask for help or training')
  await phone.typeText('Message', 'No tides for Munambam')
  await phone.pressControl('Send request')
  await expect(phone.getText('Open')).toBeVisible()

  await backend.pool.query('SELECT close_ticket(id) FROM open_tickets')
  await phone.restart('/settings/support')

  await expect(phone.getText('Closed')).toBeVisible()
})

test('a deletion request that support completes signs the phone out', async ({ phone, backend }) => {
  await phone.signIn()
  await phone.openTab('Settings')
  await phone.pressControl('Request data deletion')
  await phone.pressControl('Request deletion')
  await phone.pressControl('Delete')
  await expect(phone.getControl('Request received', 'heading')).toBeVisible()

  await backend.pool.query("SELECT delete_account(email) FROM open_tickets WHERE category = 'deletion'")
  await phone.restart()

  await expect(phone.getText('Your account and your data have been deleted.')).toBeVisible()
})
