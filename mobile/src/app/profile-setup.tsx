export { ProfileSetupScreen as default } from '@features/ProfileSetup/ProfileSetupScreen'
