import type { LanguageCode } from '@chakara/domain/account/languages'
import { AnekBangla_500Medium } from '@expo-google-fonts/anek-bangla/500Medium'
import { AnekBangla_700Bold } from '@expo-google-fonts/anek-bangla/700Bold'
import { AnekDevanagari_500Medium } from '@expo-google-fonts/anek-devanagari/500Medium'
import { AnekDevanagari_700Bold } from '@expo-google-fonts/anek-devanagari/700Bold'
import { AnekGujarati_500Medium } from '@expo-google-fonts/anek-gujarati/500Medium'
import { AnekGujarati_700Bold } from '@expo-google-fonts/anek-gujarati/700Bold'
import { AnekKannada_500Medium } from '@expo-google-fonts/anek-kannada/500Medium'
import { AnekKannada_700Bold } from '@expo-google-fonts/anek-kannada/700Bold'
import { AnekLatin_500Medium } from '@expo-google-fonts/anek-latin/500Medium'
import { AnekLatin_700Bold } from '@expo-google-fonts/anek-latin/700Bold'
import { AnekMalayalam_500Medium } from '@expo-google-fonts/anek-malayalam/500Medium'
import { AnekMalayalam_700Bold } from '@expo-google-fonts/anek-malayalam/700Bold'
import { AnekTamil_500Medium } from '@expo-google-fonts/anek-tamil/500Medium'
import { AnekTamil_700Bold } from '@expo-google-fonts/anek-tamil/700Bold'
import { AnekTelugu_500Medium } from '@expo-google-fonts/anek-telugu/500Medium'
import { AnekTelugu_700Bold } from '@expo-google-fonts/anek-telugu/700Bold'
import { NotoSansOriya_500Medium } from '@expo-google-fonts/noto-sans-oriya/500Medium'
import { NotoSansOriya_700Bold } from '@expo-google-fonts/noto-sans-oriya/700Bold'

export type Typeface = {
  mediumFamily: string
  boldFamily: string
  /** Asset module ids by font family name, as `expo-font` takes them. */
  assets: Record<string, number>
  /** Android clips a text to its lines, so each scale fits the highest and lowest vowel marks of that script. */
  lineHeightScale: number
  /** Replaces "·" in a font that gives it no width, where it would read as a decimal point. */
  middleDot?: string
}

function defineTypeface(name: string, mediumAsset: number, boldAsset: number, lineHeightScale: number): Typeface {
  const mediumFamily = `${name}-Medium`
  const boldFamily = `${name}-Bold`

  return { mediumFamily, boldFamily, assets: { [mediumFamily]: mediumAsset, [boldFamily]: boldAsset }, lineHeightScale }
}

const DEVANAGARI = {
  ...defineTypeface('AnekDevanagari', AnekDevanagari_500Medium, AnekDevanagari_700Bold, 1.2),
  middleDot: '·\u00A0'
}

/** Every typeface includes Latin letters and digits. */
export const TYPEFACES: Record<LanguageCode, Typeface> = {
  en: defineTypeface('AnekLatin', AnekLatin_500Medium, AnekLatin_700Bold, 1),
  hi: DEVANAGARI,
  gu: defineTypeface('AnekGujarati', AnekGujarati_500Medium, AnekGujarati_700Bold, 1.22),
  mr: DEVANAGARI,
  kn: defineTypeface('AnekKannada', AnekKannada_500Medium, AnekKannada_700Bold, 1.15),
  ml: defineTypeface('AnekMalayalam', AnekMalayalam_500Medium, AnekMalayalam_700Bold, 1.1),
  ta: defineTypeface('AnekTamil', AnekTamil_500Medium, AnekTamil_700Bold, 1.1),
  te: defineTypeface('AnekTelugu', AnekTelugu_500Medium, AnekTelugu_700Bold, 1.33),
  or: defineTypeface('NotoSansOriya', NotoSansOriya_500Medium, NotoSansOriya_700Bold, 1.15),
  bn: defineTypeface('AnekBangla', AnekBangla_500Medium, AnekBangla_700Bold, 1.1)
}
