import { LANGUAGE_CODES } from '@chakara/domain/account/languages'
import { OptionSheet } from '@components/Sheets/OptionSheet'
import { useAppServices } from '@hooks/useAppServices'
import { LANGUAGES } from '@locales/languages'
import { selectLanguage } from '@stores/preferencesStore'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map(code => {
  const { nativeName, englishName } = LANGUAGES[code]

  return { value: code, label: nativeName === englishName ? nativeName : `${nativeName} · ${englishName}` }
})

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { preferencesStore } = useAppServices()

  return (
    <OptionSheet
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={useStore(preferencesStore, selectLanguage)}
      onSelect={language => preferencesStore.setState({ language })}
      onClose={onClose}
    />
  )
}
