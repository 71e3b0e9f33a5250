import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { App } from './src/App'
import { runBackgroundRefresh } from './src/features/Alerts/backgroundRefresh'
import { storeCrashReport } from './src/features/Diagnostics/reportQueue'
import { registerBackgroundTask } from './src/infrastructure/native/backgroundTask'
import { createNativeDependencies } from './src/infrastructure/native/createNativeDependencies'
import { watchUncaughtErrors } from './src/infrastructure/native/nativeDiagnostics'
import { useNativeColorScheme } from './src/infrastructure/native/useNativeColorScheme'
import { createAppServices } from './src/stores/appServices'

// The screens and the background task share this instance, because only one sync engine may use a user's storage.
const services = createAppServices(createNativeDependencies())

function PhoneApp(): ReactNode {
  useNativeColorScheme(useStore(services.preferencesStore, state => state.theme))

  return <App services={services} />
}

watchUncaughtErrors(error => storeCrashReport(services, error))
void registerBackgroundTask(() => runBackgroundRefresh(services))
registerRootComponent(PhoneApp)
