import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { EmptyState } from '@components/States/EmptyState'
import { useAppServices } from '@hooks/useAppServices'
import type { UserSession } from '@stores/userSession'
import { type Href, useRouter } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** The router ignores a navigation to a route that the root layout guards. */
function getInitialRoute(session: UserSession | null): Href {
  if (!session) return '/sign-in'

  return session.profileStore.getState().profile ? '/' : '/profile-setup'
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation()
  const { sessionStore } = useAppServices()
  const router = useRouter()

  function returnToApp(): void {
    if (router.canGoBack()) router.back()
    else router.replace(getInitialRoute(sessionStore.getState().session))
  }

  return (
    <Screen>
      <EmptyState icon={Compass} title={t('errors.notFoundTitle')} message={t('errors.notFoundText')}>
        <Button label={t('errors.backToApp')} onPress={returnToApp} />
      </EmptyState>
    </Screen>
  )
}
