import { randomUUID } from 'node:crypto'

import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { setAppState } from '@testSupport/userActions'

export const IDLE_URL = '/settings/disclaimer'

export function renderWithPermission(url = IDLE_URL) {
  return renderApp(url, { areNotificationsAllowed: true })
}

export function publishAlert({ api }, kind = 'pfz', advisories = [buildAdvisory()]) {
  const advisoryIds = advisories.map(({ id }) => id)
  const alert = { id: randomUUID(), region: 'kerala', kind, advisoryIds, title: 'Server title', body: 'Server body' }
  api.advisories = [...api.advisories, ...advisories]
  api.alerts = [...api.alerts, alert]

  return alert
}

export async function returnToForeground() {
  await setAppState('background')
  await setAppState('active')
}

export async function renderWithShownAlert(kind, advisories) {
  const app = await renderWithPermission()
  const alert = publishAlert(app, kind, advisories)
  await returnToForeground()
  expect(listDisplayed(app)).toHaveLength(1)

  return { app, alert }
}

export function listDisplayed({ services }) {
  return [...services.notificationService.displayed.values()]
}
