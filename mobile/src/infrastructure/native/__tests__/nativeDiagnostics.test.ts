import { AppState } from 'react-native'

import { createStartupTimer, watchUncaughtErrors } from '../nativeDiagnostics'

describe('the start-up timer', () => {
  beforeEach(() => {
    performance.rnStartupTiming = { startTime: 5000 }
    jest.spyOn(performance, 'now').mockReturnValue(6200)
  })

  it('measures from the native start time', () => {
    expect(createStartupTimer()()).toBe(1200)
  })

  it('returns null on the second call', () => {
    const stopStartupTimer = createStartupTimer()
    stopStartupTimer()

    expect(stopStartupTimer()).toBeNull()
  })

  it('returns null after a background launch', () => {
    AppState.currentState = 'background'
    const stopStartupTimer = createStartupTimer()
    AppState.currentState = 'active'

    expect(stopStartupTimer()).toBeNull()
  })
})

describe('watchUncaughtErrors', () => {
  it("calls the listener before React Native's handler", () => {
    const calls = []
    const error = new Error('crash')
    ErrorUtils.setGlobalHandler((...values) => calls.push(['default', ...values]))
    watchUncaughtErrors(value => calls.push(['listener', value]))

    ErrorUtils.getGlobalHandler()(error, true)

    expect(calls).toEqual([
      ['listener', error],
      ['default', error, true]
    ])
  })
})
