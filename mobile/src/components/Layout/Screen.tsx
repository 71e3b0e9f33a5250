import type { ColorToken } from '@constants/colors'
import { useAppearance } from '@hooks/useAppearance'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type ScreenProps = {
  children: ReactNode
  /** The colour behind the status bar and the content. */
  background?: ColorToken
  /** Set when the tab bar, or the screen's own content, keeps clear of the home indicator. */
  isBottomInsetHandled?: boolean
  /** Set when the content extends under the status bar and keeps its own controls clear of it. */
  isTopInsetHandled?: boolean
}

/** The root of every screen: safe areas, background and status bar style. */
export function Screen({
  children,
  background = 'surface',
  isBottomInsetHandled,
  isTopInsetHandled
}: ScreenProps): ReactNode {
  const { colors, isNight } = useAppearance()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const paddingBottom = isBottomInsetHandled ? 0 : insets.bottom
  const paddingTop = isTopInsetHandled ? 0 : insets.top

  return (
    <View style={{ backgroundColor: colors[background], flex: 1, paddingBottom, paddingTop }}>
      {isFocused && <StatusBar style={isNight || background === 'brand' ? 'light' : 'dark'} />}
      {children}
    </View>
  )
}
