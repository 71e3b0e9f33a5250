import { runUserTransaction } from '@chakara/server/records/userTransaction'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { expect, test } from '../support/fixtures'

const OTHER_ACCOUNT = { ...FISHER_ACCOUNT, email: 'other-fisher@example.com' }

async function openRecords(phone, account) {
  await phone.signIn(account)
  await phone.openTab('Records')
}

async function logSeerFish(phone, weightText) {
  await phone.pressControl('Log catch')
  await phone.pressControl('Seer fish')
  await expect(phone.getControl('Weight', 'textbox')).toBeFocused()
  await phone.page.keyboard.type(weightText)
  await phone.pressControl('Save catch')
}

async function selectAllIds(client, table) {
  return (await client.query(`SELECT id FROM ${table}`)).rows
}

test('check 6, catch weight: 0 kg is refused, and 12.5 kg appears in Catch logs', async ({ phone }) => {
  await openRecords(phone)

  await logSeerFish(phone, '0')

  await expect(phone.getText('Enter a weight above 0 kg, up to 5000 kg.')).toBeVisible()

  await phone.typeText('Weight', '12.5')
  await phone.pressControl('Save catch')

  await expect(phone.getControl(/^Seer fish.*12\.5\skg/)).toBeVisible()
})

test('check 11, record privacy: neither the app nor SQL shows a vessel to another user', async ({
  phone,
  createPhone,
  backend
}) => {
  await openRecords(phone, FISHER_ACCOUNT)
  await phone.pressControl('Vessels', 'radio')
  await phone.pressControl('Add vessel')
  await phone.typeText('Vessel name', 'Sea Star')
  await phone.pressControl('Save vessel')
  await expect.poll(() => selectAllIds(backend.pool, 'vessels')).toHaveLength(1)

  const otherUserId = await backend.prepareAccount(OTHER_ACCOUNT)
  const otherPhone = await createPhone()
  await openRecords(otherPhone, OTHER_ACCOUNT)
  await otherPhone.pressControl('Vessels', 'radio')
  const visibleRows = await runUserTransaction(backend.pool, otherUserId, ({ client }) =>
    selectAllIds(client, 'vessels')
  )

  await expect(phone.getText('Sea Star')).toBeVisible()
  await expect(otherPhone.getText('No vessels yet')).toBeVisible()
  expect(visibleRows).toEqual([])
})

test('a catch logged offline survives a restart and reaches a second phone', async ({
  phone,
  createPhone,
  backend
}) => {
  await openRecords(phone)
  await phone.setOnline(false)
  await logSeerFish(phone, '12.5')
  await expect(phone.getText('Saved on phone')).toBeVisible()
  await phone.restart('/records')
  await expect(phone.getText('Saved on phone')).toBeVisible()

  await phone.setOnline(true)
  await expect.poll(() => selectAllIds(backend.pool, 'catches')).toHaveLength(1)
  const secondPhone = await createPhone()
  await openRecords(secondPhone)

  await expect(secondPhone.getControl(/^Seer fish.*12\.5\skg/)).toBeVisible()
  await expect(phone.getText('Saved on phone')).toBeHidden()
})
