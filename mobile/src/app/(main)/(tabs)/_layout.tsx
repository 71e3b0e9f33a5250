export { TabNavigator as default } from '@features/Navigation/TabNavigator'
