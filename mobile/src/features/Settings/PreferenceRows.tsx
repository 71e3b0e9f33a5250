import { UNIT_SYSTEMS } from '@chakara/domain/numbers/units'
import { Icon } from '@components/Elements/Icon'
import { SwitchRow } from '@components/Form/SwitchRow'
import { useLanguageSelection } from '@features/Language/useLanguageSelection'
import { useAppServices } from '@hooks/useAppServices'
import { useProfile } from '@hooks/useProfile'
import { useSession } from '@hooks/useSession'
import { THEME_PREFERENCES } from '@stores/preferencesStore'
import Languages from 'lucide-react-native/icons/languages'
import Moon from 'lucide-react-native/icons/moon'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Ruler from 'lucide-react-native/icons/ruler'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sun from 'lucide-react-native/icons/sun'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { AlertsRow } from './AlertsRow'
import { OptionRow } from './OptionRow'

const THEME_ICONS = { system: Smartphone, day: Sun, night: Moon }

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation()
  const { preferencesStore } = useAppServices()
  const { profileStore } = useSession()
  const profile = useProfile()
  const preferences = useStore(preferencesStore)
  const languageSelection = useLanguageSelection()

  return (
    <>
      <OptionRow icon={Languages} {...languageSelection} />
      <OptionRow
        icon={Ruler}
        label={t('settings.units')}
        options={UNIT_SYSTEMS.map(value => ({ value, label: t(`profile.unitOptions.${value}`) }))}
        value={profile.units}
        onChange={units => profileStore.updateProfile({ units })}
      />
      <OptionRow
        icon={SunMoon}
        label={t('settings.screen')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
          icon: THEME_ICONS[value]
        }))}
        value={preferences.theme}
        onChange={theme => preferencesStore.setState({ theme })}
      />
      <AlertsRow />
      <SwitchRow
        leading={<Icon icon={NotebookText} color="textMuted" />}
        label={t('recordKeeping.switchLabel')}
        value={profile.recordKeeping}
        onChange={recordKeeping => profileStore.updateProfile({ recordKeeping })}
      />
    </>
  )
}
