import { useAlertSubscription } from '@features/Alerts/useAlertSubscription'
import { useAreNotificationsDenied } from '@features/Alerts/useAreNotificationsDenied'
import { useRouter } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SettingsRow } from './SettingsRow'

const MAX_NAMED_REGION_COUNT = 2

export function AlertsRow(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { regionIds } = useAlertSubscription()
  const isOff = useAreNotificationsDenied() || regionIds.length === 0
  const regionSummary =
    regionIds.length > MAX_NAMED_REGION_COUNT
      ? t('alerts.regionCount', { count: regionIds.length })
      : regionIds.map(regionId => t(`regions.${regionId}`)).join(', ')

  return (
    <SettingsRow
      icon={isOff ? BellOff : Bell}
      label={t('alerts.title')}
      value={isOff ? t('alerts.off') : regionSummary}
      onPress={() => router.navigate('/settings/alerts')}
    />
  )
}
