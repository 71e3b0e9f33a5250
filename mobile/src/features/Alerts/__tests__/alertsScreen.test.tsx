import { screen } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, selectOption } from '@testSupport/userActions'

import { IDLE_URL, listDisplayed, publishAlert, renderWithPermission, returnToForeground } from './alertTestSupport'

const DENIED_TEXT = 'Notifications are off for Chakara, so you get no alerts.'

function listRegistrations({ api }) {
  return api.listRequests('PUT /device-token').map(({ body }) => body.regions)
}

describe('the subscription', () => {
  it('is the home region, registered once', async () => {
    const app = await renderWithPermission()

    await app.restart(IDLE_URL)

    expect(listRegistrations(app)).toEqual([['kerala']])
  })

  it('follows a change of the home region', async () => {
    const app = await renderWithPermission('/settings/profile')
    await selectOption('Home coast', 'Goa')
    await pressControl('Save')

    await returnToForeground()

    expect(listRegistrations(app).at(-1)).toEqual(['goa'])
  })

  it('is marked as pending after a change offline', async () => {
    const app = await renderWithPermission('/settings/alerts')
    await app.setOnline(false)

    await pressControl('Karnataka', 'checkbox')

    expect(screen.getByText(/^Saved on phone/)).toBeVisible()
  })

  it('is sent on the next start after a change offline', async () => {
    const app = await renderApp('/settings/alerts', { isOnline: false })
    await pressControl('Karnataka', 'checkbox')

    await app.restart(IDLE_URL, { isOnline: true })

    expect(listRegistrations(app)).toEqual([['kerala', 'karnataka']])
  })

  it.each([
    [['Karnataka'], 'Kerala, Karnataka'],
    [['Karnataka', 'Goa'], '3 regions'],
    [['Kerala'], 'Off']
  ])('after pressing %j shows in Settings as "%s"', async (regionNames, expected) => {
    const app = await renderWithPermission('/settings/alerts')
    for (const name of regionNames) await pressControl(name, 'checkbox')

    await app.restart('/settings')

    expect(screen.getByRole('button', { name: 'Alerts' })).toHaveAccessibilityValue({ text: expected })
  })
})

describe('the permission', () => {
  it('is requested once', async () => {
    const app = await renderApp(IDLE_URL)

    await app.restart(IDLE_URL)

    expect(app.services.notificationService.requestPermission).toHaveBeenCalledTimes(1)
  })

  it('when denied offers the system settings', async () => {
    const app = await renderApp('/settings/alerts')

    await pressControl('Turn on')

    expect(screen.getByText(DENIED_TEXT)).toBeVisible()
    expect(app.services.notificationService.openSettings).toHaveBeenCalled()
  })

  it('takes effect on the return from the system settings', async () => {
    const app = await renderApp('/settings/alerts')
    publishAlert(app)
    await returnToForeground()
    expect(listDisplayed(app)).toEqual([])

    app.services.notificationService.isAllowed = true
    await returnToForeground()

    expect(screen.queryByText(DENIED_TEXT)).toBeNull()
    expect(listDisplayed(app)).toHaveLength(1)
  })
})
