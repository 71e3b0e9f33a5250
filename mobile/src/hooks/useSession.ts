import type { UserSession } from '@stores/userSession'
import { createContext, use } from 'react'

export const SessionContext = createContext<UserSession | null>(null)

export function useSession(): UserSession {
  const session = use(SessionContext)
  if (!session) throw new Error('useSession must be called inside SessionContext')

  return session
}
