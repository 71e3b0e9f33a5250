import { SectionHeading } from '@components/Layout/SectionHeading'
import { TabScreen } from '@components/Layout/TabScreen'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useProfile } from '@hooks/useProfile'
import { useRouter } from 'expo-router'
import SquarePen from 'lucide-react-native/icons/square-pen'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { HelpRows } from './HelpRows'
import { PreferenceRows } from './PreferenceRows'
import { ProfileRow } from './ProfileRow'
import { SettingsRow } from './SettingsRow'
import { SignOutRow } from './SignOutRow'

export function SettingsScreen(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const { role } = useProfile()

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <ProfileRow />
        {role === 'editor' && (
          <>
            <SectionHeading title={t('settings.staff')} />
            <SettingsRow
              icon={SquarePen}
              label={t('settings.editorConsole')}
              onPress={() => router.navigate('/editor')}
            />
          </>
        )}
        <SectionHeading title={t('settings.preferences')} />
        <PreferenceRows />
        <SectionHeading title={t('settings.helpAndPrivacy')} />
        <HelpRows />
        <SignOutRow />
      </ScrollView>
    </TabScreen>
  )
}

const useStyles = createStyleHook(colors => ({
  content: { paddingBottom: SPACING.xl },
  scrollView: { backgroundColor: colors.canvas }
}))
