import { AppText } from '@components/Elements/AppText'
import { ExplanationItem } from '@components/Layout/ExplanationItem'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { SPACING } from '@constants/layout'
import { useAppServices } from '@hooks/useAppServices'
import Gauge from 'lucide-react-native/icons/gauge'
import Lock from 'lucide-react-native/icons/lock'
import MapPin from 'lucide-react-native/icons/map-pin'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { DataCredits } from './DataCredits'

const TOPICS = [
  { topic: 'sharing', icon: Lock },
  { topic: 'records', icon: NotebookText },
  { topic: 'location', icon: MapPin },
  { topic: 'account', icon: User },
  { topic: 'diagnostics', icon: Gauge }
] as const

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()
  const { deviceInfo } = useAppServices()

  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} />
      <ScrollView>
        <View style={styles.topics}>
          {TOPICS.map(({ topic, icon }) => (
            <ExplanationItem
              key={topic}
              icon={icon}
              tone="primary"
              title={t(`settings.privacy.${topic}Title`)}
              text={t(`settings.privacy.${topic}Text`)}
            />
          ))}
        </View>
        <SectionHeading title={t('settings.credits.title')} />
        <DataCredits />
        <AppText variant="small" color="textMuted" align="center" style={styles.version}>
          {t('settings.privacy.version', { version: deviceInfo.appVersion })}
        </AppText>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  topics: { gap: SPACING.xl, padding: SPACING.lg },
  version: { padding: SPACING.xl }
})
