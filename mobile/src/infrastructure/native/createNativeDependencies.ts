import { RefreshControl } from 'react-native'

import type { DeviceDependencies } from '../DeviceDependencies'
import { validateApiUrl } from './apiUrl'
import { createEncryptedStorageOpener } from './encryptedStorage'
import { NativeChartRenderer } from './NativeChartRenderer'
import { requestNativeConfirmation } from './nativeConfirmation'
import { watchNativeConnectivity } from './nativeConnectivity'
import { NativeDateTimePicker } from './NativeDateTimePicker'
import { createStartupTimer, getNativeDeviceInfo } from './nativeDiagnostics'
import { nativeLocationService } from './nativeLocationService'
import { createNativeNotificationService } from './nativeNotificationService'

export function createNativeDependencies(): DeviceDependencies {
  return {
    apiUrl: validateApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
    openStorage: createEncryptedStorageOpener(),
    deviceInfo: getNativeDeviceInfo(),
    stopStartupTimer: createStartupTimer(),
    locationService: nativeLocationService,
    notificationService: createNativeNotificationService(),
    watchConnectivity: watchNativeConnectivity,
    requestConfirmation: requestNativeConfirmation,
    ChartRenderer: NativeChartRenderer,
    DateTimePicker: NativeDateTimePicker,
    RefreshControl
  }
}
