import { useAppServices } from '@hooks/useAppServices'
import { SessionContext } from '@hooks/useSession'
import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

/** Unmounts `children` as soon as the session ends, so that they never render without one. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useStore(useAppServices().sessionStore, state => state.session)
  if (!session) return null

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  )
}
