export type LocalNotification = {
  id: string
  title: string
  body: string
  /** Android lists each channel by `name` in its settings, where the user can silence it. */
  channel: { id: string; name: string; isUrgent: boolean }
  /** An epoch time in the future. Android then removes the notification, also while the app is not running. */
  expiresAt: number
}

export interface NotificationService {
  checkPermission(): Promise<boolean>
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>
  /** Opens the system settings, where the user can reverse a refusal. */
  openSettings(): Promise<void>
  showNotification(notification: LocalNotification): Promise<void>
  /** Does nothing when no notification with `id` is on display. */
  cancelNotification(id: string): Promise<void>
  cancelAllNotifications(): Promise<void>
  /**
   * Calls `listener` with the id of each pressed notification, including the one that started the app. One press can
   * be reported more than once. Returns the function that unsubscribes.
   */
  watchPresses(listener: (id: string) => void): () => void
}
