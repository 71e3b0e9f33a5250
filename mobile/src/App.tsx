import { AppServicesContext } from '@hooks/useAppServices'
import type { AppServices } from '@stores/appServices'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'

// RootLayout hides the splash screen when the fonts are loaded.
void preventAutoHideAsync()

const routeContext = require.context('./app')

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </AppServicesContext>
  )
}
