import { DAY_COLORS, NIGHT_COLORS } from '@constants/colors'
import { type Typeface, TYPEFACES } from '@constants/typefaces'
import { AppearanceContext } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { selectLanguage } from '@stores/preferencesStore'
import { loadAsync as loadFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { useColorScheme, useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'

/** Supplies the theme, the typeface and the language, and keeps the splash screen until the fonts are loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { i18n, preferencesStore } = useAppServices()
  const theme = useStore(preferencesStore, state => state.theme)
  const systemScheme = useColorScheme()
  const isNight = theme === 'system' ? systemScheme === 'dark' : theme === 'night'
  const language = useStore(preferencesStore, selectLanguage)
  const { fontScale } = useWindowDimensions()
  const [typeface, setTypeface] = useState<Typeface>()

  useEffect(() => {
    let isLanguageCurrent = true
    // When loading fails the system font is used.
    void Promise.allSettled([loadFonts(TYPEFACES[language].assets)]).then(() => {
      if (isLanguageCurrent) setTypeface(TYPEFACES[language])
    })

    return () => {
      isLanguageCurrent = false
    }
  }, [language])

  useEffect(() => {
    if (typeface) hideSplashScreen()
  }, [typeface])

  if (!typeface) return null

  return (
    <I18nextProvider i18n={i18n}>
      <AppearanceContext value={{ isNight, colors: isNight ? NIGHT_COLORS : DAY_COLORS, typeface, fontScale }}>
        <ThemeProvider value={isNight ? DarkTheme : DefaultTheme}>{children}</ThemeProvider>
      </AppearanceContext>
    </I18nextProvider>
  )
}
