import { HOUR_MS, SECOND_MS } from '@chakara/domain/time/durations'
import { createFakeDevice } from '@testSupport/fakeDevice'
import { TEST_TIME } from '@testSupport/fixtures'

import { createLocationStore } from '../locationStore'

const POSITION = { lat: 10, lon: 76 }

function startReceiver() {
  jest.useFakeTimers({ now: TEST_TIME })
  const { location } = createFakeDevice({ isLocationAllowed: true })
  const store = createLocationStore(location.service)

  return { location, store, releaseReceiver: store.getState().acquireReceiver() }
}

describe('the receiver', () => {
  it('stays on while a second consumer holds it', async () => {
    const { location, store, releaseReceiver } = startReceiver()
    store.getState().acquireReceiver()

    releaseReceiver()
    await jest.runAllTimersAsync()

    expect(location.isReceiverOn()).toBe(true)
  })

  it('stops when it is released before it has started', async () => {
    const { location, releaseReceiver } = startReceiver()

    releaseReceiver()
    await jest.runAllTimersAsync()

    expect(location.isReceiverOn()).toBe(false)
  })

  it('reports denied access when it fails to start', async () => {
    jest.useFakeTimers()
    const store = createLocationStore({ watchPosition: () => Promise.reject(new Error('Location services are off')) })

    store.getState().acquireReceiver()
    await jest.runAllTimersAsync()

    expect(store.getState().access).toBe('denied')
  })
})

describe('a reading', () => {
  it('keeps its age when it is the first, which can come from the system cache', async () => {
    const { location, store } = startReceiver()

    await location.sendReading({ ...POSITION, measuredAt: TEST_TIME - HOUR_MS })

    expect(store.getState().reading.measuredAt).toBe(TEST_TIME - HOUR_MS)
  })

  it('is discarded when it is the first and is dated in the future', async () => {
    const { location, store } = startReceiver()

    await location.sendReading({ ...POSITION, measuredAt: TEST_TIME + HOUR_MS })

    expect(store.getState().reading).toBeNull()
  })

  it.each([-HOUR_MS, HOUR_MS])("gets the phone's time when satellite time differs by %d ms", async offsetMs => {
    const { location, store } = startReceiver()

    await location.sendReading({ ...POSITION, measuredAt: TEST_TIME + offsetMs })
    await location.sendReading({ ...POSITION, measuredAt: TEST_TIME + offsetMs + 2 * SECOND_MS })

    expect(store.getState().reading.measuredAt).toBe(TEST_TIME)
  })

  it('does not replace a newer one', async () => {
    const { location, store } = startReceiver()

    await location.sendReading(POSITION)
    await location.sendReading({ lat: 9, lon: 75, measuredAt: TEST_TIME - HOUR_MS })

    expect(store.getState().reading).toMatchObject(POSITION)
  })

  it('is erased when access is withdrawn', async () => {
    const { location, store } = startReceiver()
    await location.sendReading(POSITION)

    location.isAllowed = false
    await store.getState().refreshAccess()

    expect(store.getState().reading).toBeNull()
  })
})
