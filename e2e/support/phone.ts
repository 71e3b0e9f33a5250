import { expect } from '@playwright/test'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'

export const DEFAULT_VIEWPORT = { width: 390, height: 844 }

/** Airplane mode must leave the app's own files reachable, as on a phone, so it is a flag and a blocked API route. */
function installAirplaneMode() {
  Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('airplane-mode') })
}

/** Opens the preview as a fresh install with its own storage. Location is denied until `setPosition` is called. */
export async function openPhone(browser, backend, contextOptions = {}) {
  const context = await browser.newContext({
    baseURL: backend.url,
    viewport: DEFAULT_VIEWPORT,
    timezoneId: 'UTC',
    locale: 'en-IN',
    ...contextOptions
  })
  await context.clock.setSystemTime(backend.getCurrentTime())
  await context.addInitScript(installAirplaneMode)
  const page = await context.newPage()
  const pageErrors = []
  page.on('pageerror', error => pageErrors.push(error.message))
  await page.goto('/')

  const phone = {
    page,
    pageErrors,
    // Screens below the top of the stack stay in the document, so the locators select visible elements.
    getText: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    getControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }),
    pressControl: (name, role) => phone.getControl(name, role).click(),
    typeText: (label, text) => phone.getControl(label, 'textbox').fill(text),
    selectOption: (label, optionLabel) => phone.getControl(label, 'combobox').selectOption({ label: optionLabel }),
    openTab: name => phone.pressControl(name, 'tab'),
    /** Starts the app again at `url`. Only its storage remains. */
    restart: (url = '/') => page.goto(url),

    async submitSignInCode(email) {
      await phone.typeText('E-mail address', email)
      await phone.pressControl('Send code')
      await expect(phone.getText('Enter your code')).toBeVisible()
      await phone.typeText('6-digit code', backend.emailSender.getLatestCode(email))
    },

    /** Creates the account with its profile when it is new, and ends on Home. */
    async signIn(account = FISHER_ACCOUNT) {
      await backend.prepareAccount(account)
      await phone.submitSignInCode(account.email)
      await expect(phone.getControl('Home', 'tab')).toBeVisible()
    },

    /** `istTime` is YYYY-MM-DDTHH:mm. */
    async pickDateTime(label, istTime) {
      await phone.pressControl(new RegExp(`^${label}: `))
      await page.getByLabel('Date and time').fill(istTime)
      await phone.pressControl('Done')
    },

    async pullToRefresh() {
      const { x, y } = await page.locator('.refresh-control').filter({ visible: true }).last().boundingBox()
      await page.mouse.move(x + 4, y + 4)
      await page.mouse.down()
      await page.mouse.move(x + 4, y + 120)
      await page.mouse.up()
    },

    async setOnline(isOnline) {
      if (isOnline) await context.unroute('/api/**')
      else await context.route('/api/**', route => route.abort('internetdisconnected'))
      await page.evaluate(isConnected => {
        sessionStorage.setItem('airplane-mode', isConnected ? '' : 'on')
        window.dispatchEvent(new Event(isConnected ? 'online' : 'offline'))
      }, isOnline)
    },

    /** The app reads the permission at start-up, so call this first before `signIn` or `restart`. */
    async setPosition({ lat, lon }) {
      await context.grantPermissions(['geolocation'])
      await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 8 })
    },

    /** Advances the clocks of the server and of this phone. */
    async advanceTime(durationMs) {
      backend.advanceClock(durationMs)
      const timerDurationMs = Math.min(durationMs, 60_000)
      await context.clock.setSystemTime(backend.getCurrentTime() - timerDurationMs)
      await context.clock.fastForward(timerDurationMs)
    }
  }

  return phone
}
