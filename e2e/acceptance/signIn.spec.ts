import { expect, test } from '../support/fixtures'

test('check 1, new account: Home stays blocked until the disclaimer is accepted', async ({ phone }) => {
  await phone.submitSignInCode('new-fisher@example.com')
  await expect(phone.getText('Where do you fish?')).toBeVisible()
  await phone.restart('/map')
  await phone.typeText('Your name', 'Anto')
  await phone.pressControl('Continue')
  await expect(phone.getText('Before you go to sea')).toBeVisible()

  await phone.pressControl('Continue')

  await expect(phone.getText('Tick the box to continue.')).toBeVisible()
  await expect(phone.getControl('Home', 'tab')).toBeHidden()

  await phone.pressControl('I understand and accept', 'checkbox')
  await phone.pressControl('Continue')
  await phone.pressControl('Not now')

  await expect(phone.getControl('Home', 'tab')).toBeVisible()
})

test('a revoked session returns to sign-in', async ({ phone, backend }) => {
  await phone.signIn()
  await backend.pool.query('DELETE FROM sessions')

  await phone.restart()

  await expect(phone.getControl('Send code')).toBeVisible()
})
