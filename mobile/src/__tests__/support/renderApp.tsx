import { randomUUID } from 'node:crypto'
import path from 'node:path'

import { AppServicesContext } from '@hooks/useAppServices'
import { createAppServices } from '@stores/appServices'
import { act, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { installFakeApi } from './fakeApi'
import { createFakeDevice } from './fakeDevice'
import { buildProfile, TEST_EMAIL, TEST_TIME, TEST_USER_ID } from './fixtures'
import { flushUpdates } from './userActions'

const ROUTE_DIRECTORY = path.join(__dirname, '../../app')

/**
 * Renders the real routes at `url` with fake timers, a fake device and a fake API, and waits for the first responses.
 * Besides the options of `installFakeApi` and `createFakeDevice` it takes:
 * - `profile`: overrides for `buildProfile`, or `null` for a user without a profile;
 * - `records`: inputs by collection, each with an optional `id`, saved before the first render.
 */
export async function renderApp(url, options = {}) {
  const { isSignedIn = true, currentTime = TEST_TIME, records = {} } = options
  jest.useFakeTimers({ now: currentTime })
  const profile = options.profile === null ? null : buildProfile(options.profile)
  const device = createFakeDevice(options)
  const api = installFakeApi({ ...options, profile })
  api.isReachable = device.isOnline

  const app = {
    api,
    location: device.location,
    services: createAppServices(device.dependencies),
    getSession: () => app.services.sessionStore.getState().session,

    async setOnline(isOnline) {
      device.isOnline = api.isReachable = isOnline
      act(() => device.connectivityListener(isOnline))
      await flushUpdates()
    },

    /** Starts the app again. Only the device's storage remains. */
    async restart(restartUrl, { isOnline = device.isOnline, currentTime: restartTime = Date.now() } = {}) {
      screen.unmount()
      app.getSession()?.close()
      device.isOnline = api.isReachable = isOnline
      jest.setSystemTime(restartTime)
      app.services = createAppServices(device.dependencies)
      await renderRoutes(app.services, restartUrl)
    }
  }

  if (isSignedIn) {
    app.services.sessionStore
      .getState()
      .startSession(TEST_EMAIL, { userId: TEST_USER_ID, accessToken: 'token', profile })
  }
  for (const [collection, inputs] of Object.entries(records)) {
    for (const input of inputs) app.getSession().syncEngine.saveRecord(collection, input.id ?? randomUUID(), input)
  }
  await renderRoutes(app.services, url)

  return app
}

async function renderRoutes(services, initialUrl) {
  const wrapper = ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>
  renderRouter(ROUTE_DIRECTORY, { initialUrl, wrapper })
  await flushUpdates()
}
