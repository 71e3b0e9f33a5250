import { onTestFinished } from 'vitest'

import { createMemoryStorage } from '../../../../../dev/standIns/memoryStorage'
import { buildCatch, buildId } from '../../../../../domain/src/records/__tests__/builders'
import { createSyncEngine } from '../../../../../mobile/src/infrastructure/sync/syncEngine'
import { startTestServer } from '../../../__tests__/support/testServer'

export const CATCH_ID = buildId(1)

/**
 * Runs the phone's sync engine against the test server. Requests fail outside `sync()`, so that the test decides when
 * each device is online. Assign `clockErrorMs` for a wrong clock, and `remainingWriteCount` for a crash.
 */
export function createTestDevice(server, user, storage = createMemoryStorage()) {
  const device = { user, storage, clockErrorMs: 0, remainingWriteCount: Infinity, requests: [] }
  let networkHooks = null

  async function postSync(request) {
    if (!networkHooks) throw new Error('The device is offline')

    await networkHooks.beforeRequest?.(request)
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: { authorization: `Bearer ${device.user.accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(request)
    })
    const body = await response.json()
    if (!response.ok) throw new Error(`POST /sync responded ${response.status}`)

    device.requests.push(request)
    await networkHooks.beforeResponse?.(request)

    return body
  }

  function limitWrites(write) {
    return (...parameters) => {
      if (device.remainingWriteCount-- <= 0) throw new Error('The device has crashed')
      write(...parameters)
    }
  }

  Object.assign(device, {
    restart() {
      device.engine?.stop()
      device.remainingWriteCount = Infinity
      device.engine = createSyncEngine({
        storage: { ...storage, set: limitWrites(storage.set), remove: limitWrites(storage.remove) },
        postSync,
        getDeviceTime: () => server.clock.currentTime + device.clockErrorMs
      })
    },
    /** A hook that throws drops the request or the response, and leaves the device offline. */
    async sync(hooks = {}) {
      await device.engine.requestSync()
      networkHooks = hooks

      return device.engine.requestSync().finally(() => (networkHooks = null))
    },
    saveCatch: (weightKg, id = CATCH_ID) => device.engine.saveRecord('catches', id, buildCatch({ weightKg })),
    saveCatches(count) {
      for (let index = 1; index <= count; index++) device.saveCatch(index, buildId(index))
    },
    listWeights: () =>
      device.engine
        .listRecords('catches')
        .map(record => record.weightKg)
        .sort((first, second) => first - second)
  })
  device.restart()
  onTestFinished(() => device.engine.stop())

  return device
}

/** Returns a network hook that ignores requests without mutations. */
export function createPushHook(callback) {
  return request => request.mutations.length > 0 && callback(request)
}

export function dropConnection() {
  throw new Error('The connection was dropped')
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync()
}

/** Starts a server with one user who is signed in on two devices. */
export async function startTestDevices(database) {
  const server = await startTestServer(database)
  const user = await server.signInTestUser()

  return { server, user, deviceA: createTestDevice(server, user), deviceB: createTestDevice(server, user) }
}
