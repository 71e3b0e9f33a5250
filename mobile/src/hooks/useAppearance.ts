import { DAY_COLORS, NIGHT_COLORS, type Palette } from '@constants/colors'
import { type Typeface, TYPEFACES } from '@constants/typefaces'
import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

export type Appearance = { isNight: boolean; colors: Palette; typeface: Typeface; fontScale: number }

export const AppearanceContext = createContext<Appearance>({
  isNight: false,
  colors: DAY_COLORS,
  typeface: TYPEFACES.en,
  fontScale: 1
})

export function useAppearance(): Appearance {
  return use(AppearanceContext)
}

/** Builds a day and a night style sheet once, and returns the hook that selects between them. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles
): () => Styles {
  const dayStyles = StyleSheet.create(buildStyles(DAY_COLORS))
  const nightStyles = StyleSheet.create(buildStyles(NIGHT_COLORS))

  return function useStyles() {
    return useAppearance().isNight ? nightStyles : dayStyles
  }
}
