import { DeviceEventEmitter, Linking, Platform, TurboModuleRegistry } from 'react-native'
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from 'react-native-notify-kit'

import { createNativeNotificationService } from '../nativeNotificationService'

// Only the native module is replaced, so the library's own validation runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  openNotificationSettings: jest.fn(async () => {})
}
const { getEnforcing } = TurboModuleRegistry
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name)))
jest.spyOn(notifee, 'onBackgroundEvent')
jest.useFakeTimers({ now: 1_000_000 })

const service = createNativeNotificationService()
const notification = {
  id: 'alert-1',
  title: 'Official warning',
  body: 'Read the warning.',
  channel: { id: 'warnings', name: 'Warnings', isUrgent: true },
  expiresAt: 1_060_000
}

async function listReportedPresses(emitEvent = () => {}) {
  const ids = []
  const unsubscribe = service.watchPresses(id => ids.push(id))
  emitEvent()
  await jest.advanceTimersByTimeAsync(0)
  unsubscribe()

  return ids
}

describe('the permission', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true]
  ])('with the status %s is %s', async (status, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] })

    expect(await service.checkPermission()).toBe(expected)
  })

  it('can be changed in the system settings', async () => {
    await service.openSettings()

    expect(
      Platform.select({ android: nativeModule.openNotificationSettings, ios: Linking.openSettings })
    ).toHaveBeenCalled()
  })
})

describe('showNotification', () => {
  it("passes the text and the platform's options", async () => {
    await service.showNotification(notification)

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'alert-1',
      title: 'Official warning',
      [Platform.OS]: Platform.select({
        android: {
          channelId: 'warnings',
          smallIcon: 'ic_notification',
          timeoutAfter: 60_000,
          pressAction: { launchActivity: 'default' }
        },
        ios: { sound: 'default' }
      })
    })
  })

  if (Platform.OS === 'android') {
    it('creates an urgent channel with high importance and a sound', async () => {
      await service.showNotification(notification)

      expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
        id: 'warnings',
        importance: AndroidImportance.HIGH,
        sound: 'default'
      })
    })
  }
})

describe('watchPresses', () => {
  const emitForegroundEvent = type =>
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } })

  it('reports a press in the foreground', async () => {
    expect(await listReportedPresses(() => emitForegroundEvent(EventType.PRESS))).toEqual(['alert-1'])
  })

  it('reports a press in the background', async () => {
    const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall

    const ids = await listReportedPresses(() =>
      handleBackgroundEvent({ type: EventType.PRESS, detail: { notification } })
    )

    expect(ids).toEqual(['alert-1'])
  })

  it('reports the press that started the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification })

    expect(await listReportedPresses()).toEqual(['alert-1'])
  })

  it('ignores a dismissal', async () => {
    expect(await listReportedPresses(() => emitForegroundEvent(EventType.DISMISSED))).toEqual([])
  })
})
