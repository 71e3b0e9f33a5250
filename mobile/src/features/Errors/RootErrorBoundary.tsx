import { storeCrashReport } from '@features/Diagnostics/reportQueue'
import { AppearanceProvider } from '@features/Navigation/AppearanceProvider'
import { useAppServices } from '@hooks/useAppServices'
import { type ErrorBoundaryProps, router } from 'expo-router'
import { type ReactNode, useEffect } from 'react'

import { CrashScreen } from './CrashScreen'

/** Renders in place of the root layout, so it supplies the theme and the language itself. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const services = useAppServices()

  useEffect(() => storeCrashReport(services, error), [services, error])

  function restartApp(): void {
    // `retry` alone would return to a failing screen that a link opened.
    router.replace('/')
    void retry()
  }

  return (
    <AppearanceProvider>
      <CrashScreen onRestart={restartApp} />
    </AppearanceProvider>
  )
}
