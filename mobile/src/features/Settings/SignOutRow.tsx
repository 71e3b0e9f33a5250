import { useAppServices } from '@hooks/useAppServices'
import { useSession } from '@hooks/useSession'
import type { UserSession } from '@stores/userSession'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SettingsRow } from './SettingsRow'

/** Each record counts as one change, and so does the profile. */
function countPendingChanges({ syncEngine, profileStore }: UserSession): number {
  const isProfilePending = Object.keys(profileStore.getState().pendingChanges).length > 0

  return syncEngine.countPendingEdits() + (isProfilePending ? 1 : 0)
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation()
  const { requestConfirmation, sessionStore } = useAppServices()
  const session = useSession()

  async function confirmSignOut(): Promise<void> {
    const count = countPendingChanges(session)
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.pendingMessage', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      cancelLabel: t('common.cancel'),
      isDestructive: true
    })
    if (isConfirmed) sessionStore.getState().signOut()
  }

  return <SettingsRow icon={LogOut} label={t('settings.signOut.label')} hasChevron={false} onPress={confirmSignOut} />
}
