import { DetailRow } from '@components/Layout/DetailRow'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { SPACING } from '@constants/layout'
import { DisclaimerText } from '@features/ProfileSetup/DisclaimerText'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useProfile } from '@hooks/useProfile'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation()
  const { formatRelativeDate } = useTimeFormat()
  const acceptanceDate = formatRelativeDate(useProfile().disclaimerAcceptedAt, useCurrentTime())

  return (
    <Screen>
      <ScreenHeader title={t('settings.disclaimer')} />
      <ScrollView contentContainerStyle={styles.content}>
        <DisclaimerText />
        <DetailRow label={t('settings.disclaimerAccepted')} value={acceptanceDate} />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg }
})
