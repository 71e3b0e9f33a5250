export { DisclaimerScreen as default } from '@features/Settings/DisclaimerScreen'
