import { useTickets } from '@features/Support/useTickets'
import { useRouter } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SettingsRow } from './SettingsRow'

export function HelpRows(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { tickets, openDeletionTicket } = useTickets()
  const openCount = tickets?.filter(({ category, status }) => status === 'open' && category !== 'deletion').length ?? 0

  return (
    <>
      <SettingsRow
        icon={LifeBuoy}
        label={t('support.title')}
        value={openCount > 0 ? t('support.openCount', { count: openCount }) : undefined}
        onPress={() => router.navigate('/settings/support')}
      />
      <SettingsRow
        icon={ShieldCheck}
        label={t('settings.disclaimer')}
        onPress={() => router.navigate('/settings/disclaimer')}
      />
      <SettingsRow
        icon={BookOpen}
        label={t('settings.privacy.title')}
        onPress={() => router.navigate('/settings/privacy')}
      />
      <SettingsRow
        icon={Trash}
        label={t('support.deletion.title')}
        value={openDeletionTicket && t('support.received')}
        isDestructive
        onPress={() => router.navigate('/settings/deletion')}
      />
    </>
  )
}
