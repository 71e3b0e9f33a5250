import Constants from 'expo-constants'
import { AppState, Platform } from 'react-native'

import type { DeviceDependencies, DeviceInfo } from '../DeviceDependencies'

/** `startTime` is on the time base of `performance.now()`. */
type ReactNativePerformance = Performance & { rnStartupTiming?: { startTime?: number } }

export function getNativeDeviceInfo(): DeviceInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    platform: Platform.OS,
    osVersion: String(Platform.Version)
  }
}

export function createStartupTimer(): DeviceDependencies['stopStartupTimer'] {
  const startTime = (performance as ReactNativePerformance).rnStartupTiming?.startTime ?? performance.now()
  // A process that the background task started can show its first screen hours later.
  let isRunning = AppState.currentState !== 'background'

  return function stopStartupTimer() {
    if (!isRunning) return null
    isRunning = false

    return Math.round(performance.now() - startTime)
  }
}

/** `listener` must be synchronous, because React Native's own handler then ends the process. */
export function watchUncaughtErrors(listener: (error: unknown) => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler()

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listener(error)
    } finally {
      defaultHandler(error, isFatal)
    }
  })
}
