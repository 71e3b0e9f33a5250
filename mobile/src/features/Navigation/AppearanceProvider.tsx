import { DAY_COLORS, NIGHT_COLORS } from '@constants/colors'
import { TYPEFACES } from '@constants/typefaces'
import { AppearanceContext } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { useColorScheme } from 'react-native'
import { useStore } from 'zustand'

/** Supplies the theme, the typeface and the language, and keeps the splash screen until the fonts are loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { i18n, preferencesStore } = useAppServices()
  const theme = useStore(preferencesStore, state => state.theme)
  const systemScheme = useColorScheme()
  const isNight = theme === 'system' ? systemScheme === 'dark' : theme === 'night'
  const typeface = TYPEFACES.en
  const [areFontsLoaded, fontError] = useFonts(typeface.assets)
  // After a font error the system font is used.
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null

  return (
    <I18nextProvider i18n={i18n}>
      <AppearanceContext value={{ isNight, colors: isNight ? NIGHT_COLORS : DAY_COLORS, typeface }}>
        <ThemeProvider value={isNight ? DarkTheme : DefaultTheme}>{children}</ThemeProvider>
      </AppearanceContext>
    </I18nextProvider>
  )
}
