import { DAY_COLORS } from '@constants/colors'
import { Linking, Platform } from 'react-native'
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType
} from 'react-native-notify-kit'

import type { LocalNotification, NotificationService } from '../notifications/NotificationService'

/** The config plugin in app.json generates this drawable. */
const SMALL_ICON_NAME = 'ic_notification'

async function showNotification({ id, title, body, channel, expiresAt }: LocalNotification): Promise<void> {
  const timeoutAfter = Math.max(1, expiresAt - Date.now())
  // For an existing channel this updates the name, which follows the app's language.
  await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: channel.isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default'
  })
  await notifee.displayNotification({
    id,
    title,
    body,
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON_NAME,
      color: DAY_COLORS.primary,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      showTimestamp: true,
      timeoutAfter
    },
    ios: { sound: 'default' }
  })
}

/** Call it while the entry module loads: Android delivers background events without mounting the app. */
export function createNativeNotificationService(): NotificationService {
  const pressListeners = new Set<(id: string) => void>()

  function reportPress(id: string | undefined): void {
    if (id) pressListeners.forEach(listener => listener(id))
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification?.id)
  }

  notifee.onBackgroundEvent(handleEvent)

  return {
    async checkPermission() {
      return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED
    },
    async requestPermission() {
      await notifee.requestPermission()
    },
    // openNotificationSettings does nothing on iOS.
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
    showNotification,
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),

    watchPresses(listener) {
      pressListeners.add(listener)
      const unsubscribe = notifee.onForegroundEvent(handleEvent)
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification.id))

      return () => {
        pressListeners.delete(listener)
        unsubscribe()
      }
    }
  }
}
