import { createInstance, type i18n } from 'i18next'

import { en, type Translations } from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations }
  }
}

export function createI18n(): i18n {
  const instance = createInstance()
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false }
  })

  return instance
}
