import { captureScreen } from '../support/captureScreen'
import { pressChart } from '../support/chart'
import { test } from '../support/fixtures'

test('sign-in', async ({ phone }) => {
  await phone.getText('Chakara').waitFor()
  await captureScreen(phone, 'sign-in')
  await phone.setOnline(false)
  await phone.typeText('E-mail address', 'anto@example.com')
  await phone.pressControl('Send code')
  await captureScreen(phone, 'sign-in-offline')
  await phone.setOnline(true)
  await phone.pressControl('Try again')
  await phone.typeText('6-digit code', '000000')
  await captureScreen(phone, 'sign-in-code-refused')
})

test('profile setup', async ({ phone }) => {
  await phone.submitSignInCode('anto@example.com')
  await phone.typeText('Your name', 'Sample Fisher')
  await phone.selectOption('Landing centre', 'Munambam')
  await captureScreen(phone, 'setup-details')
  await phone.selectOption('Landing centre', 'Another place: choose on the map')
  await pressChart(phone, { lat: 10.1, lon: 76.19 })
  await captureScreen(phone, 'setup-position')
  await phone.pressControl('Use this position')
  await phone.pressControl('Continue')
  await captureScreen(phone, 'setup-details-error')
  await phone.typeText('Name of the place', 'Kuzhuppilly')
  await phone.pressControl('Continue')
  await captureScreen(phone, 'setup-disclaimer')
  await phone.pressControl('I understand and accept', 'checkbox')
  await phone.pressControl('Continue')
  await captureScreen(phone, 'setup-location')
})
