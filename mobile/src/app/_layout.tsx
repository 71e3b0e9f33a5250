export { RootLayout as default } from '@features/Navigation/RootLayout'
