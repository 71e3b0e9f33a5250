import { LanguageSheet } from '@features/Language/LanguageSheet'
import { useAppServices } from '@hooks/useAppServices'
import { LANGUAGES } from '@locales/languages'
import { selectLanguage } from '@stores/preferencesStore'
import Languages from 'lucide-react-native/icons/languages'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { SettingsRow } from './SettingsRow'

export function LanguageRow(): ReactNode {
  const { t } = useTranslation()
  const language = useStore(useAppServices().preferencesStore, selectLanguage)
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <SettingsRow
        icon={Languages}
        label={t('common.language')}
        value={LANGUAGES[language].nativeName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  )
}
