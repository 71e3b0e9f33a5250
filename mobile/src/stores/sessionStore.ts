import type { SignInResult } from '@chakara/domain/account/profile'
import { DAY_MS } from '@chakara/domain/time/durations'
import type { DeviceDependencies } from '@infrastructure/DeviceDependencies'
import type { KeyValueStorage } from '@infrastructure/storage/KeyValueStorage'
import { createStoredValue } from '@infrastructure/storage/storedValue'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'

import { createUserSession, type UserSession } from './userSession'

const credentialsSchema = z.object({
  userId: z.string(),
  email: z.string(),
  accessToken: z.string(),
  refreshedAt: z.number()
})
type Credentials = z.infer<typeof credentialsSchema>

export type SessionEndReason = 'expired' | 'accountDeleted'

export type SessionState = {
  session: UserSession | null
  /** Set when the server, not the user, ended the previous session. */
  endReason: SessionEndReason | null
  startSession: (email: string, result: SignInResult) => void
  /** Erases the user's data from the phone, including unsent edits. */
  signOut: () => void
  /** Ends the session and keeps the user's data on the phone. */
  returnToSignIn: () => void
  /** Sends at most one successful request a day. A failure leaves the current token in use. */
  refreshAccessToken: () => Promise<void>
}

export function createSessionStore(
  dependencies: DeviceDependencies,
  deviceStorage: KeyValueStorage
): StoreApi<SessionState> {
  const storedCredentials = createStoredValue(deviceStorage, 'credentials', credentialsSchema)

  return createStore<SessionState>((set, get) => {
    function endSession(endReason: SessionEndReason | null, userData: 'keep' | 'erase'): void {
      const { session } = get()
      session?.close()
      if (userData === 'erase') session?.eraseData()
      storedCredentials.remove()
      set({ session: null, endReason })
    }

    function revokeSession(userData: 'keep' | 'erase'): void {
      // Offline the request fails, and the server's session row expires with the erased token.
      get()
        .session?.api.post('/auth/sign-out')
        .catch(() => {})
      endSession(null, userData)
    }

    function openSession(credentials: Credentials): UserSession {
      return createUserSession(dependencies, credentials, errorCode => {
        // After an ordinary 401 the unsent edits stay in the user's own storage until that user signs in again.
        if (errorCode === 'account_deleted') endSession('accountDeleted', 'erase')
        else endSession('expired', 'keep')
      })
    }

    const initialCredentials = storedCredentials.read()

    return {
      session: initialCredentials ? openSession(initialCredentials) : null,
      endReason: null,

      startSession(email, { userId, accessToken, profile }) {
        const credentials = { userId, email, accessToken, refreshedAt: Date.now() }
        storedCredentials.write(credentials)
        const session = openSession(credentials)
        if (profile) session.profileStore.applyServerProfile(profile)
        set({ session, endReason: null })
      },

      signOut: () => revokeSession('erase'),
      returnToSignIn: () => revokeSession('keep'),

      async refreshAccessToken() {
        const { session } = get()
        const credentials = storedCredentials.read()
        if (!session || !credentials || Math.abs(Date.now() - credentials.refreshedAt) < DAY_MS) return

        const response = await session.api.post<{ accessToken: string }>('/auth/refresh').catch(() => null)
        const accessToken = response?.data.accessToken
        if (!accessToken) return

        storedCredentials.write({ ...credentials, accessToken, refreshedAt: Date.now() })
        session.replaceAccessToken(accessToken)
      }
    }
  })
}
