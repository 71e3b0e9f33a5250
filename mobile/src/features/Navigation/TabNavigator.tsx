import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import House from 'lucide-react-native/icons/house'
import MapIcon from 'lucide-react-native/icons/map'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Route from 'lucide-react-native/icons/route'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: House },
  { routeName: 'map', labelKey: 'map', icon: MapIcon },
  { routeName: 'trips', labelKey: 'trips', icon: Route },
  { routeName: 'records', labelKey: 'records', icon: NotebookText },
  { routeName: 'settings', labelKey: 'settings', icon: Settings }
] as const

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName
        const color = isSelected ? 'primary' : 'textMuted'

        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon icon={icon} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              isBold={isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: { backgroundColor: colors.surface, borderColor: colors.border, borderTopWidth: 1, flexDirection: 'row' },
  icon: { borderRadius: CORNER_RADIUS, paddingHorizontal: 15, paddingVertical: SPACING.xs },
  selectedIcon: { backgroundColor: colors.primaryTint },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: 6 }
}))
