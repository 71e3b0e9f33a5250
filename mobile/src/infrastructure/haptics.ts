import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export function playSaveHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success)
}
