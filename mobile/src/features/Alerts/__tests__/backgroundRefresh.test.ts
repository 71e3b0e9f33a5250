import { randomUUID } from 'node:crypto'

import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { createAppServices } from '@stores/appServices'
import { ErrorResponse, installFakeApi } from '@testSupport/fakeApi'
import { createFakeDevice } from '@testSupport/fakeDevice'
import { buildProfile, TEST_EMAIL, TEST_TIME, TEST_USER_ID } from '@testSupport/fixtures'

import { collectAlerts } from '../alertCollection'
import { runBackgroundRefresh } from '../backgroundRefresh'
import { listDisplayed, publishAlert } from './alertTestSupport'

/** A signed-in phone with one unseen alert on the server, and no mounted component. */
function startHeadlessApp({ areNotificationsAllowed = true } = {}) {
  jest.useFakeTimers({ now: TEST_TIME })
  const profile = buildProfile()
  const api = installFakeApi({ profile })
  const services = createAppServices(createFakeDevice({ areNotificationsAllowed }).dependencies)
  services.sessionStore.getState().startSession(TEST_EMAIL, { userId: TEST_USER_ID, accessToken: 'token', profile })
  publishAlert({ api })

  return { api, services, session: services.sessionStore.getState().session }
}

describe('runBackgroundRefresh', () => {
  it('shows an alert once when a foreground collection overlaps', async () => {
    const { services, session } = startHeadlessApp()

    await Promise.all([runBackgroundRefresh(services), collectAlerts(services, session)])

    expect(services.notificationService.showNotification).toHaveBeenCalledTimes(1)
  })

  it("words an alert in the app's language", async () => {
    const app = startHeadlessApp()
    app.services.i18n.addResource('hi', 'translation', 'alerts.notification.pfz.title_one', '{{count}} नया क्षेत्र')
    await app.services.i18n.changeLanguage('hi')

    await runBackgroundRefresh(app.services)

    expect(listDisplayed(app)[0].title).toBe('1 नया क्षेत्र')
  })

  it('stores the advisories without the notification permission', async () => {
    const { api, services, session } = startHeadlessApp({ areNotificationsAllowed: false })

    await runBackgroundRefresh(services)

    expect(createAdvisoryQuery(session, 'kerala').initialData().body.advisories).toEqual(api.advisories)
  })

  it('uploads a catch that was saved offline', async () => {
    const { api, services, session } = startHeadlessApp({ areNotificationsAllowed: false })
    api.isReachable = false
    session.syncEngine.saveRecord('catches', randomUUID(), {
      species: 'Squid',
      weightKg: 5,
      caughtAt: '2027-01-08T03:00:00Z'
    })
    await session.syncEngine.requestSync()
    api.isReachable = true

    await runBackgroundRefresh(services)

    expect(session.syncEngine.countPendingEdits()).toBe(0)
  })

  it('cancels the alerts of a deleted account', async () => {
    const app = startHeadlessApp()
    await runBackgroundRefresh(app.services)
    app.api.handlers['GET /alerts'] = () => Promise.reject(new ErrorResponse(401, 'account_deleted'))

    await runBackgroundRefresh(app.services)

    expect(listDisplayed(app)).toEqual([])
  })

  it('sends no request while nobody is signed in', async () => {
    const api = installFakeApi({ profile: null })

    await runBackgroundRefresh(createAppServices(createFakeDevice({}).dependencies))

    expect(api.requests).toEqual([])
  })
})
