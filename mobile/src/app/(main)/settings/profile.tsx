export { ProfileScreen as default } from '@features/Settings/ProfileScreen'
