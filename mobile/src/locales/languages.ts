import { type LanguageCode, languageCodeSchema } from '@chakara/domain/account/languages'
import { getLocales } from 'expo-localization'

import { en, type Translations } from './en'

type Language = { nativeName: string; englishName: string; loadTranslations: () => Translations }

/** `require` inside a function defers the evaluation of each file until its language is used. */
export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { nativeName: 'English', englishName: 'English', loadTranslations: () => en },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', loadTranslations: () => require('./translations/hi.json') },
  gu: { nativeName: 'ગુજરાતી', englishName: 'Gujarati', loadTranslations: () => require('./translations/gu.json') },
  mr: { nativeName: 'मराठी', englishName: 'Marathi', loadTranslations: () => require('./translations/mr.json') },
  kn: { nativeName: 'ಕನ್ನಡ', englishName: 'Kannada', loadTranslations: () => require('./translations/kn.json') },
  ml: { nativeName: 'മലയാളം', englishName: 'Malayalam', loadTranslations: () => require('./translations/ml.json') },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil', loadTranslations: () => require('./translations/ta.json') },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu', loadTranslations: () => require('./translations/te.json') },
  or: { nativeName: 'ଓଡ଼ିଆ', englishName: 'Odia', loadTranslations: () => require('./translations/or.json') },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali', loadTranslations: () => require('./translations/bn.json') }
}

/** Returns the first of the phone's preferred languages that the app supports, or English. */
export function getDeviceLanguage(): LanguageCode {
  return getLocales().flatMap(locale => languageCodeSchema.safeParse(locale.languageCode).data ?? [])[0] ?? 'en'
}
