import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { Platform, Vibration } from 'react-native'

// An Android pattern alternates on and off durations. An iOS pulse lasts 400 ms, and the pattern lists the periods.
const PULSE_PATTERN_MS = Platform.OS === 'ios' ? [500, 500] : [800, 200]

export function playSaveHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success)
}

/** Drives the vibration motor, because haptic feedback is too weak to notice beside an engine. */
export function playWarningVibration(durationSeconds: number): void {
  // iOS ignores a pattern while another one is running.
  Vibration.cancel()
  Vibration.vibrate([0, ...Array.from({ length: durationSeconds }, () => PULSE_PATTERN_MS).flat()])
}
