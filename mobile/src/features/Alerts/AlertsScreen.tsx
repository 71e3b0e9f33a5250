import type { RegionId } from '@chakara/domain/regions/regions'
import { ExplanationItem } from '@components/Layout/ExplanationItem'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import { useAppServices } from '@hooks/useAppServices'
import { useSession } from '@hooks/useSession'
import { useMutation } from '@tanstack/react-query'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { collectAlerts } from './alertCollection'
import { getAlertStore } from './alertStore'
import { RegionChecklist } from './RegionChecklist'
import { useAlertSubscription } from './useAlertSubscription'
import { useAreNotificationsDenied } from './useAreNotificationsDenied'

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation()
  const services = useAppServices()
  const session = useSession()
  const areNotificationsDenied = useAreNotificationsDenied()
  const { regionIds, isRegistered } = useAlertSubscription()
  const collection = useMutation({ mutationFn: () => collectAlerts(services, session) })

  function saveSubscription(chosenRegionIds: RegionId[]): void {
    getAlertStore(session).setState({ chosenRegionIds })
    collection.mutate()
  }

  return (
    <Screen>
      <ScreenHeader title={t('alerts.title')} />
      <ScrollView>
        {areNotificationsDenied && (
          <Notice
            tone="caution"
            icon={BellOff}
            message={t('alerts.denied')}
            action={{ label: t('alerts.openSettings'), onPress: () => services.notificationService.openSettings() }}
            isFullWidth
          />
        )}
        <View style={styles.explanations}>
          <ExplanationItem
            icon={BellRing}
            tone="primary"
            title={t('alerts.contentTitle')}
            text={t('alerts.contentText')}
          />
          <ExplanationItem icon={Clock} tone="caution" title={t('alerts.timingTitle')} text={t('alerts.timingText')} />
        </View>
        <SectionHeading title={t('alerts.regions')} />
        <RegionChecklist regionIds={regionIds} onChange={saveSubscription} />
      </ScrollView>
      {!isRegistered && !collection.isPending && (
        <Notice tone="neutral" icon={CloudOff} message={t('alerts.pending')} isFullWidth />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  explanations: { gap: SPACING.lg, padding: SPACING.lg }
})
