import { act } from '@testing-library/react-native'
import { View } from 'react-native'

import { createMemoryStorageOpener } from '../../../../dev/standIns/memoryStorage'

function createFakeLocation({ position, isLocationAllowed = position !== undefined }) {
  const listeners = new Set()
  const buildReading = values => ({ accuracyM: 8, speedMps: 0, measuredAt: Date.now(), ...values })
  const location = {
    isAllowed: isLocationAllowed,
    /** The first reading of each new subscription. */
    position,
    isReceiverOn: () => listeners.size > 0,
    async sendReading(values) {
      location.position = values
      await act(async () => listeners.forEach(listener => listener(buildReading(values))))
    },
    service: {
      checkAccess: async () => location.isAllowed,
      requestAccess: jest.fn(async () => void (location.isAllowed = true)),
      async watchPosition(listener) {
        listeners.add(listener)
        if (location.position) listener(buildReading(location.position))

        return () => listeners.delete(listener)
      }
    }
  }

  return location
}

/** `displayed` maps ids to notifications. As on a phone, the last press is reported again to each new listener. */
function createFakeNotificationService({ areNotificationsAllowed = false }) {
  const listeners = new Set()
  let pressedId
  const service = {
    isAllowed: areNotificationsAllowed,
    displayed: new Map(),
    pressNotification(id) {
      pressedId = id
      service.displayed.delete(id)
      act(() => listeners.forEach(listener => listener(id)))
    },
    checkPermission: async () => service.isAllowed,
    requestPermission: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    showNotification: jest.fn(async notification => void service.displayed.set(notification.id, notification)),
    cancelNotification: async id => void service.displayed.delete(id),
    cancelAllNotifications: async () => service.displayed.clear(),
    watchPresses(listener) {
      listeners.add(listener)
      if (pressedId) void Promise.resolve(pressedId).then(listener)

      return () => listeners.delete(listener)
    }
  }

  return service
}

/**
 * Location is denied unless `options` has `position` or `isLocationAllowed`, and notifications unless it has
 * `areNotificationsAllowed`. Dialogs are confirmed by default.
 */
export function createFakeDevice(options) {
  const location = createFakeLocation(options)
  const device = { location, isOnline: options.isOnline ?? true, connectivityListener: null }

  device.dependencies = {
    apiUrl: 'https://api.chakara.test',
    openStorage: createMemoryStorageOpener(),
    deviceInfo: { appVersion: '1.2.3', platform: 'android', osVersion: '34' },
    stopStartupTimer: () => null,
    locationService: location.service,
    notificationService: createFakeNotificationService(options),
    watchConnectivity(listener) {
      device.connectivityListener = listener
      listener(device.isOnline)
    },
    requestConfirmation: jest.fn(async () => true),
    ChartRenderer: props => <View testID="chart-renderer" {...props} />,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    RefreshControl: props => <View testID="refresh-control" {...props} />,
    ...options.dependencies
  }

  return device
}
