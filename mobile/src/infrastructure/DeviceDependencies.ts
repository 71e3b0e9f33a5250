import type { ComponentType } from 'react'
import type { RefreshControlProps } from 'react-native'

import type { ChartRendererProps } from './chart/ChartRendererProps'
import type { LocationService } from './location/LocationService'
import type { NotificationService } from './notifications/NotificationService'
import type { StorageOpener } from './storage/KeyValueStorage'

export type Confirmation = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive?: boolean
}

export type DateTimePickerProps = {
  /** An epoch time, which the picker displays in IST. */
  value: number
  onChange: (value: number) => void
  onClose: () => void
}

export type DeviceInfo = { appVersion: string; platform: string; osVersion: string }

/** What an entry point supplies: everything that needs the phone's hardware or operating system. */
export type DeviceDependencies = {
  apiUrl: string
  openStorage: StorageOpener
  deviceInfo: DeviceInfo
  /** Returns the milliseconds since the launch, or `null` after the first call and after a background launch. */
  stopStartupTimer: () => number | null
  locationService: LocationService
  notificationService: NotificationService
  /** Calls `listener` with the current state and then with each change. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => void
  /** Shows a dialog and resolves to true when the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>
  ChartRenderer: ComponentType<ChartRendererProps>
  DateTimePicker: ComponentType<DateTimePickerProps>
  RefreshControl: ComponentType<RefreshControlProps>
}
