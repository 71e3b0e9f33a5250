export { TabLayout as default } from '@features/Navigation/TabLayout'
