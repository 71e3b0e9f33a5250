import './preview.css'

import { version } from '@chakara/mobile/package.json'
import { App } from '@chakara/mobile/src/App'
import { createAppServices } from '@stores/appServices'
import { registerRootComponent } from 'expo'

import { BrowserChartRenderer } from './BrowserChartRenderer'
import { requestBrowserConfirmation } from './browserConfirmation'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { setFontScale } from './browserFontScale'
import { browserLocationService } from './browserLocationService'
import { browserNotificationService } from './browserNotificationService'
import { BrowserRefreshControl } from './BrowserRefreshControl'
import { openBrowserStorage } from './browserStorage'

function watchBrowserConnectivity(listener: (isOnline: boolean) => void): void {
  listener(navigator.onLine)
  window.addEventListener('online', () => listener(true))
  window.addEventListener('offline', () => listener(false))
}

const services = createAppServices({
  // The end-to-end tests serve the exported preview and the API from one origin.
  apiUrl: process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? '/api',
  openStorage: openBrowserStorage,
  deviceInfo: { appVersion: version, platform: 'web', osVersion: 'preview' },
  stopStartupTimer: () => Math.round(performance.now()),
  locationService: browserLocationService,
  notificationService: browserNotificationService,
  watchConnectivity: watchBrowserConnectivity,
  requestConfirmation: requestBrowserConfirmation,
  ChartRenderer: BrowserChartRenderer,
  DateTimePicker: BrowserDateTimePicker,
  RefreshControl: BrowserRefreshControl
})

// The screenshot run changes these settings without leaving the current screen.
Object.assign(window, { preferencesStore: services.preferencesStore, setFontScale })

registerRootComponent(() => <App services={services} />)
