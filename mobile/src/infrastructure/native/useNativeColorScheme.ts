import { useLayoutEffect } from 'react'
import { Appearance } from 'react-native'

const COLOR_SCHEMES = { system: 'unspecified', day: 'light', night: 'dark' } as const

/** Applies `theme` to what the operating system draws for the app: date pickers, dialogs and the iOS keyboard. */
export function useNativeColorScheme(theme: keyof typeof COLOR_SCHEMES): void {
  useLayoutEffect(() => Appearance.setColorScheme(COLOR_SCHEMES[theme]), [theme])
}
