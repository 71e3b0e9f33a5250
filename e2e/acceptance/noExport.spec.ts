import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { createAdvisoryPublisher } from '../support/advisoryPublisher'
import { createActiveTrip } from '../support/atSea'
import { expect, test } from '../support/fixtures'
import { listRouteUrls } from '../support/routeUrls'

const ROUTE_DIRECTORY = new URL('../../mobile/src/app', import.meta.url)
const ONBOARDING_URLS = ['/sign-in', '/sign-in-code', '/profile-setup']
const CONTROL_SELECTOR = 'a, button, input, textarea, select, [role]:not([role=heading], [role=alert], [role=img])'
const FORBIDDEN_NAME_PATTERN = /\b(share|export|import|chat|copy|print|back ?up|csv|pdf|whatsapp|sms)\b/i

/** The owner of the sample records. An editor has every screen of a fisher, and the console. */
const ACCOUNT = { ...FISHER_ACCOUNT, role: 'editor' }

async function expectNoExportControl({ page }, url) {
  await expect(page).toHaveURL(({ pathname }) => pathname === url)
  await expect(page.getByRole('button').first()).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)

  const names = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(controls => controls.map(control => `${control.ariaLabel} ${control.innerText}`))

  expect(
    names.filter(name => FORBIDDEN_NAME_PATTERN.test(name)),
    `controls of ${url}`
  ).toEqual([])
  await expect(page.locator('input[type=file], a[download]')).toHaveCount(0)
}

async function prepareRouteIds(backend) {
  const api = await backend.createApiClient(ACCOUNT)
  const publisher = await createAdvisoryPublisher(backend)
  const fetchFirstRecord = async path => (await api.get(path)).data.records[0]

  return {
    trip: await createActiveTrip(backend, ACCOUNT, (await fetchFirstRecord('/trips')).waypoints),
    vessel: (await fetchFirstRecord('/vessels')).id,
    catch: (await fetchFirstRecord('/catches')).id,
    advisory: (await publisher.publishAdvisory()).id
  }
}

test('check 12, no export: no route has a share, export, import or chat control', async ({ createPhone, backend }) => {
  test.slow()
  await backend.seedSampleData()
  const urls = listRouteUrls(ROUTE_DIRECTORY, await prepareRouteIds(backend))

  const newPhone = await createPhone()
  await expectNoExportControl(newPhone, '/sign-in')
  await newPhone.typeText('E-mail address', 'new-fisher@example.com')
  await newPhone.pressControl('Send code')
  await expectNoExportControl(newPhone, '/sign-in-code')
  await newPhone.typeText('6-digit code', backend.emailSender.getLatestCode('new-fisher@example.com'))
  await expectNoExportControl(newPhone, '/profile-setup')

  const phone = await createPhone()
  await phone.signIn(ACCOUNT)
  await phone.openTab('Trips')
  await expect(phone.getText('Morning trip')).toBeVisible()

  for (const url of urls.filter(candidate => !ONBOARDING_URLS.includes(candidate))) {
    // The parameters locate the advisory of the routes that show one.
    await phone.restart(`${url}?region=kerala&status=published`)
    await expectNoExportControl(phone, url)
    await expect(phone.getControl(/not found|went wrong|not allowed/i, 'heading')).toHaveCount(0)
  }
})
