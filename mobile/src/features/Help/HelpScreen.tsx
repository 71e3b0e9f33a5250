import { AppText } from '@components/Elements/AppText'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import { useProfile } from '@hooks/useProfile'
import { useKeepAwake } from 'expo-keep-awake'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { EmergencyCalls } from './EmergencyCalls'
import { PositionPanel } from './PositionPanel'
import { RadioInstructions } from './RadioInstructions'
import { VesselDetails } from './VesselDetails'

export function HelpScreen(): ReactNode {
  const { t } = useTranslation()
  const { recordKeeping } = useProfile()
  // The position must stay readable while the user's hands are on the radio.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  return (
    <Screen>
      <ScreenHeader title={t('help.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <PositionPanel />
          <Notice tone="neutral" icon={Info} message={t('help.sendsNothing')} isFullWidth />
          <RadioInstructions />
          {recordKeeping && <VesselDetails />}
        </View>
        <AppText variant="small" color="textMuted" align="center" style={styles.hint}>
          {t('help.needsSignal')}
        </AppText>
      </ScrollView>
      <EmergencyCalls />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }
})
