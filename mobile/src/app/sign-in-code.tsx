export { CodeScreen as default } from '@features/SignIn/CodeScreen'
