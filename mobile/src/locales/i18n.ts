import type { LanguageCode } from '@chakara/domain/account/languages'
import { createInstance, type i18n } from 'i18next'

import { en, type Translations } from './en'
import { LANGUAGES } from './languages'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations }
  }
}

export function applyLanguage(instance: i18n, language: LanguageCode): void {
  instance.addResourceBundle(language, 'translation', LANGUAGES[language].loadTranslations())
  void instance.changeLanguage(language)
}

export function createI18n(language: LanguageCode = 'en'): i18n {
  const instance = createInstance()
  void instance.init({
    // English stays loaded: species names and the boundary alarm use it in every language.
    resources: { en: { translation: en } },
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false }
  })
  applyLanguage(instance, language)

  return instance
}
