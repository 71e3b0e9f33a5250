import { AppServicesContext } from '@hooks/useAppServices'
import type { AppServices } from '@stores/appServices'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'

import { routeContext } from './routeContext'

// AppearanceProvider hides the splash screen when the fonts are loaded.
void preventAutoHideAsync()

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </AppServicesContext>
  )
}
