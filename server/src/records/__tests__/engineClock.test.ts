import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { beforeEach, describe, expect, it } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { createPushHook, dropConnection, startTestDevices, syncInOrder } from './support/testDevice'

const database = setUpTestDatabase()
let server, deviceA, deviceB

beforeEach(async () => {
  ;({ server, deviceA, deviceB } = await startTestDevices(database))
})

describe('getCurrentTime', () => {
  it.each([-DAY_MS, DAY_MS])('corrects a clock error of %i ms, also after a restart', async clockErrorMs => {
    deviceA.clockErrorMs = clockErrorMs
    await deviceA.sync()

    deviceA.restart()
    server.clock.currentTime += HOUR_MS

    expect(deviceA.engine.getCurrentTime()).toBe(TEST_TIME + HOUR_MS)
  })

  it('does not shift a correct clock when the response is processed an hour late', async () => {
    await deviceA.sync({ beforeResponse: () => (server.clock.currentTime += HOUR_MS) })

    expect(deviceA.engine.getCurrentTime()).toBe(TEST_TIME + HOUR_MS)
  })

  it('returns the last server time when the clock is reset to 1970', async () => {
    await deviceA.sync()

    deviceA.clockErrorMs = -TEST_TIME

    expect(deviceA.engine.getCurrentTime()).toBe(TEST_TIME)
  })
})

describe('an edit replaces the previous version', () => {
  it('when the device clock was set back', async () => {
    deviceA.saveCatch(10)
    await deviceA.sync()
    deviceA.clockErrorMs = -DAY_MS

    deviceA.saveCatch(20)
    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toEqual([20])
  })

  it('when the server clock was set back', async () => {
    deviceA.saveCatch(10)
    await deviceA.sync()
    server.clock.currentTime -= DAY_MS

    deviceA.saveCatch(30)
    await syncInOrder(deviceA, deviceB)

    expect(deviceB.listWeights()).toEqual([30])
  })
})

it('a retried edit from a fast clock does not overwrite a more recent edit', async () => {
  await deviceA.sync()
  deviceA.clockErrorMs = 365 * DAY_MS
  deviceA.saveCatch(10)
  await deviceA.sync({ beforeResponse: createPushHook(dropConnection) })
  server.clock.currentTime += MINUTE_MS
  deviceB.saveCatch(20)
  server.clock.currentTime += MINUTE_MS

  await syncInOrder(deviceB, deviceA, deviceB)

  expect([deviceA.listWeights(), deviceB.listWeights()]).toEqual([[20], [20]])
})
