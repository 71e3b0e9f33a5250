import { COLLECTIONS } from '@chakara/domain/records/collections'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import fc from 'fast-check'
import { expect, it } from 'vitest'

import { buildCatch, buildId, buildTrip, buildVessel } from '../../../../domain/src/records/__tests__/builders'
import { setUpTestDatabase, startTestServer, TEST_TIME } from '../../__tests__/support/testServer'
import { createBackup } from './support/backup'
import { createPushHook, createTestDevice, dropConnection } from './support/testDevice'

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 30)
const SEED = Number(process.env.SYNC_SEED ?? 2027)

// Few records make conflicts frequent. Each save writes its edit's index to the record's text field.
const TARGETS = [
  { collection: 'vessels', id: buildId(1), field: 'name', build: buildVessel },
  { collection: 'trips', id: buildId(1), field: 'name', build: buildTrip },
  { collection: 'catches', id: buildId(1), field: 'species', build: buildCatch },
  { collection: 'catches', id: buildId(2), field: 'species', build: buildCatch }
]

const database = setUpTestDatabase()

function findVisibleEdit(edits, device, { collection, id, field }) {
  return edits[device.engine.getRecord(collection, id)?.[field]]
}

/** An edit replaces the version that its device showed, and that device's earlier edits, whatever the clocks say. */
function makeEdit({ edits }, device, target, isDeletion) {
  const visibleEdit = findVisibleEdit(edits, device, target)
  for (const edit of edits)
    edit.isReplaced ||= edit === visibleEdit || (edit.device === device && edit.target === target)

  const { collection, id, field, build } = target
  if (isDeletion) device.engine.deleteRecord(collection, id)
  else device.engine.saveRecord(collection, id, build({ [field]: String(edits.length) }))
  edits.push({ device, target, isDeletion, isReplaced: false })
}

const ACTIONS = {
  save: (history, device, step) => makeEdit(history, device, TARGETS[step.targetIndex], false),
  delete: (history, device, step) => makeEdit(history, device, TARGETS[step.targetIndex], true),
  sync: (history, device) => history.syncDevice(device),
  dropRequest: (_history, device) => device.sync({ beforeRequest: createPushHook(dropConnection) }),
  dropResponse: (history, device) => history.syncDevice(device, createPushHook(dropConnection)),
  saveDuringPush(history, device, step) {
    ACTIONS.save(history, device, step)
    const editCount = history.edits.length
    const saveOnce = () => history.edits.length === editCount && ACTIONS.save(history, device, step)

    return history.syncDevice(device, createPushHook(saveOnce))
  },
  restart: (_history, device) => device.restart(),
  async crashDuringSync(history, device, step) {
    device.remainingWriteCount = step.writeCount
    await history.syncDevice(device)
    device.restart()
  },
  setClock(history, device, step) {
    if (history.hasWrongClocks) device.clockErrorMs = step.clockErrorMs
  },
  async backUpOrRestore(history, device) {
    if (history.restoreBackup) await history.restoreBackup()
    history.restoreBackup = history.restoreBackup ? null : await createBackup(database.pool, device.user.userId)
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('save', 'save', 'sync', ...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(TARGETS.length - 1),
  elapsedMs: fc.constantFrom(100, MINUTE_MS),
  clockErrorMs: fc.constantFrom(0, 6 * HOUR_MS, -6 * HOUR_MS, 400 * DAY_MS, -9000 * DAY_MS),
  writeCount: fc.nat(8)
})

async function expectConvergence(devices, user) {
  for (const collection of COLLECTIONS) {
    const expected = (await user.api.get(`/${collection}`)).body.records.map(({ ownerId, ...record }) => record)
    for (const { engine } of devices) {
      expect(new Set(engine.listRecords(collection))).toEqual(new Set(expected))
      expect(engine.countPendingEdits()).toBe(0)
    }
  }
}

/** With correct clocks the last edit wins. With wrong clocks any edit can win that no other edit replaced. */
function expectNoLostEdit({ edits, hasWrongClocks }, device) {
  for (const target of new Set(edits.map(edit => edit.target))) {
    const candidates = edits.filter(edit => edit.target === target && !edit.isReplaced).slice(hasWrongClocks ? 0 : -1)
    const expectedTexts = candidates.map(edit => (edit.isDeletion ? undefined : String(edits.indexOf(edit))))

    expect(expectedTexts).toContain(device.engine.getRecord(target.collection, target.id)?.[target.field])
  }
}

it('three devices converge and lose no edit', { timeout: MINUTE_MS + HISTORY_COUNT * 2000 }, async () => {
  const server = await startTestServer(database)
  const user = await server.signInTestUser()
  const deleteRecords = await createBackup(database.pool, user.userId)
  const addLatency = () => (server.clock.currentTime += 100)
  const syncDevice = (device, beforeResponse) => device.sync({ beforeRequest: addLatency, beforeResponse })

  async function checkHistory(steps, hasWrongClocks) {
    await deleteRecords()
    server.clock.currentTime = TEST_TIME
    const devices = [0, 1, 2].map(() => createTestDevice(server, user))
    const history = { edits: [], hasWrongClocks, syncDevice, restoreBackup: null }
    if (hasWrongClocks) devices.forEach((device, index) => (device.clockErrorMs = (1 - index) * DAY_MS))

    for (const step of steps) {
      server.clock.currentTime += step.elapsedMs
      await ACTIONS[step.action](history, devices[step.deviceIndex], step)
    }
    for (const device of [...devices, ...devices]) expect(await syncDevice(device)).toBe(true)
    for (const device of devices) device.engine.stop()

    await expectConvergence(devices, user)
    expectNoLostEdit(history, devices[0])
  }

  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' })
  await fc.assert(fc.asyncProperty(stepsArbitrary, fc.boolean(), checkHistory), { seed: SEED, numRuns: HISTORY_COUNT })
})
