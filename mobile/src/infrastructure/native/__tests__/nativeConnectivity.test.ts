import NetInfo from '@react-native-community/netinfo'
import { DeviceEventEmitter } from 'react-native'

import { watchNativeConnectivity } from '../nativeConnectivity'

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))

const listener = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  watchNativeConnectivity(listener)
})

describe('watchNativeConnectivity', () => {
  it('turns off the reachability request to a third-party host', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })

  it.each([
    [{ type: 'cellular', isConnected: true }, true],
    [{ type: 'unknown', isConnected: false }, true],
    [{ type: 'none', isConnected: false }, false]
  ])('reports %j as isOnline %s', (state, expected) => {
    NetInfo.addEventListener.mock.lastCall[0](state)

    expect(listener).toHaveBeenLastCalledWith(expected)
  })

  it('reads the state again on foreground', () => {
    DeviceEventEmitter.emit('appState:change', 'active')

    expect(NetInfo.refresh).toHaveBeenCalled()
  })
})
