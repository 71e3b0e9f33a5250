import { DAY_MS } from '@chakara/domain/time/durations'
import { act, screen } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { buildAdvisory, TEST_TIME } from '@testSupport/fixtures'
import { flushUpdates } from '@testSupport/userActions'

import {
  IDLE_URL,
  listDisplayed,
  publishAlert,
  renderWithPermission,
  renderWithShownAlert,
  returnToForeground
} from './alertTestSupport'

const buildWarning = () => buildAdvisory({ type: 'warning', geometry: null })

describe('a new alert', () => {
  it.each([
    ['pfz', '2 new fishing zones', 'See where to fish in Kerala.', 'zones'],
    ['high_bloom', 'High algal bloom', 'See the affected area in Kerala.', 'warnings'],
    ['warning', 'Official warning', 'Read the warning for Kerala before you go to sea.', 'warnings'],
    [null, 'Server title', 'Server body', 'warnings']
  ])('of the kind %s has the title "%s"', async (kind, title, body, channelId) => {
    const { app } = await renderWithShownAlert(kind, [buildAdvisory(), buildAdvisory()])

    expect(listDisplayed(app)).toMatchObject([{ title, body, channel: { id: channelId } }])
  })

  it('expires with its last advisory', async () => {
    const advisories = ['2027-01-09T10:00:00Z', '2027-01-08T10:00:00Z'].map(validTo => buildAdvisory({ validTo }))

    const { app } = await renderWithShownAlert('pfz', advisories)

    expect(listDisplayed(app)[0].expiresAt).toBe(Date.parse('2027-01-09T10:00:00Z'))
  })

  it('is not shown again after a restart', async () => {
    const { app } = await renderWithShownAlert()

    await app.restart(IDLE_URL)

    expect(app.services.notificationService.showNotification).toHaveBeenCalledTimes(1)
  })

  it('is not shown when its advisories have expired', async () => {
    const app = await renderWithPermission()
    publishAlert(app, 'pfz', [buildAdvisory({ validTo: '2027-01-08T03:59:59Z' })])

    await returnToForeground()

    expect(listDisplayed(app)).toEqual([])
  })

  it('is not shown when its advisories are withdrawn before their download', async () => {
    const app = await renderWithPermission()
    publishAlert(app)
    app.api.advisories = []

    await returnToForeground()

    expect(listDisplayed(app)).toEqual([])
  })

  it('is shown when its advisories cannot be downloaded', async () => {
    const app = await renderWithPermission()
    publishAlert(app, 'warning', [buildWarning()])
    app.api.handlers['GET /advisories'] = () => Promise.reject(new ErrorResponse(503, 'database_unavailable'))

    await returnToForeground()

    expect(listDisplayed(app)).toHaveLength(1)
  })

  it('is not shown when the user signs out during its download', async () => {
    const app = await renderWithPermission()
    publishAlert(app)
    app.api.handlers['GET /advisories'] = () => app.services.sessionStore.getState().signOut()

    await returnToForeground()

    expect(app.services.notificationService.showNotification).not.toHaveBeenCalled()
  })

  it('is shown after the server has dropped the device token', async () => {
    const app = await renderWithPermission()
    const alerts = [publishAlert(app)]
    app.api.requests = []
    app.api.handlers['GET /alerts'] = () => {
      if (app.api.listRequests('PUT /device-token').length === 0) throw new ErrorResponse(404, 'device_token_not_found')

      return { alerts }
    }

    await returnToForeground()

    expect(listDisplayed(app)).toHaveLength(1)
  })
})

describe('an alert on display', () => {
  it('is cancelled after a withdrawal', async () => {
    const { app } = await renderWithShownAlert()
    app.api.alerts = []

    await returnToForeground()

    expect(listDisplayed(app)).toEqual([])
  })

  it('is cancelled offline after its expiry', async () => {
    const { app } = await renderWithShownAlert()

    await app.restart(IDLE_URL, { isOnline: false, currentTime: TEST_TIME + DAY_MS })

    expect(listDisplayed(app)).toEqual([])
  })

  it('stays when the server is unreachable', async () => {
    const { app } = await renderWithShownAlert()
    app.api.isReachable = false

    await returnToForeground()

    expect(listDisplayed(app)).toHaveLength(1)
  })

  it('is cancelled at sign-out', async () => {
    const { app } = await renderWithShownAlert()

    act(() => app.services.sessionStore.getState().signOut())
    await flushUpdates()

    expect(listDisplayed(app)).toEqual([])
  })
})

describe('a press', () => {
  async function pressAlert({ app, alert }) {
    app.services.notificationService.pressNotification(alert.id)
    await flushUpdates()
  }

  it('opens the list for several advisories', async () => {
    await pressAlert(await renderWithShownAlert('pfz', [buildAdvisory(), buildAdvisory()]))

    expect(screen).toHavePathname('/advisories')
    expect(screen).toHaveSearchParams({ type: 'pfz', region: 'kerala' })
  })

  it('opens a single advisory with its latest text', async () => {
    const { app, alert } = await renderWithShownAlert('warning', [buildWarning()])
    app.api.advisories[0].body = 'Waves now reach 4 m.'

    await pressAlert({ app, alert })

    expect(screen.getByText('Waves now reach 4 m.')).toBeVisible()
  })

  it('that starts the app offline opens the stored advisory', async () => {
    const { app, alert } = await renderWithShownAlert('warning', [{ ...buildWarning(), body: 'Stay in harbour.' }])
    const { notificationService } = app.services
    jest
      .spyOn(notificationService, 'watchPresses')
      .mockImplementation(listener => void Promise.resolve(alert.id).then(listener))

    await app.restart('/', { isOnline: false })

    expect(screen).toHavePathname(`/advisories/${alert.advisoryIds[0]}`)
    expect(screen.getByText('Stay in harbour.')).toBeVisible()
  })

  it('is not repeated at the next start', async () => {
    const { app, alert } = await renderWithShownAlert()
    await pressAlert({ app, alert })

    await app.restart('/')

    expect(screen).toHavePathname('/')
  })
})
