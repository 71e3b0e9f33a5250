import type { UserSession } from '@stores/userSession'
import { type Href, useRouter } from 'expo-router'

import { useAppServices } from './useAppServices'

/** The router ignores a navigation to a route that the root layout guards. */
function getInitialRoute(session: UserSession | null): Href {
  if (!session) return '/sign-in'

  return session.profileStore.getState().profile ? '/' : '/profile-setup'
}

/** A screen opened by a link has no previous screen, and returns to the first screen of the app. */
export function useGoBack(): () => void {
  const router = useRouter()
  const { sessionStore } = useAppServices()

  return () => (router.canGoBack() ? router.back() : router.replace(getInitialRoute(sessionStore.getState().session)))
}
