import { LANGUAGE_CODES, type LanguageCode } from '@chakara/domain/account/languages'
import type { SelectProps } from '@components/Form/Select'
import { useAppServices } from '@hooks/useAppServices'
import { LANGUAGES } from '@locales/languages'
import { selectLanguage } from '@stores/preferencesStore'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map(code => {
  const { nativeName, englishName } = LANGUAGES[code]

  return { value: code, label: nativeName === englishName ? nativeName : `${nativeName} · ${englishName}` }
})

export function useLanguageSelection(): SelectProps<LanguageCode> {
  const { t } = useTranslation()
  const { preferencesStore } = useAppServices()

  return {
    label: t('common.language'),
    options: LANGUAGE_OPTIONS,
    value: useStore(preferencesStore, selectLanguage),
    onChange: language => preferencesStore.setState({ language })
  }
}
