import { waitUntilIdle } from '@features/Offline/idleRequests'
import { useAppServices } from '@hooks/useAppServices'
import { useOnlineEffect } from '@hooks/useOnlineEffect'
import { useEffect } from 'react'

import { sendStoredReports, storeStartupReport } from './reportQueue'

/** Mounts together with the first screen, which ends the start-up. */
export function DiagnosticsReporter(): null {
  const services = useAppServices()

  useEffect(() => storeStartupReport(services), [services])

  useOnlineEffect(() => {
    const { session } = services.sessionStore.getState()
    if (session) void waitUntilIdle(session.queryClient).then(() => sendStoredReports(services, session))
  })

  return null
}
