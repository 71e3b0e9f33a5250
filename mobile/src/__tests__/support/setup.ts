jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = require('node:crypto')

  return { randomUUID, getRandomValues }
})

// The test renderer has no layout. These sizes give FlashList a 390 × 700 viewport with rows 60 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 })
}))

// The preset's Modal mock never calls onDismiss, which iOS does after the modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default

  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.()
    }
  }

  return { __esModule: true, default: Modal }
})

// The preset's AppState mock discards its listeners, and setAppState needs them.
beforeEach(() => {
  const { AppState, DeviceEventEmitter } = require('react-native')
  AppState.currentState = 'active'
  AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState:${type}`, listener)
})
