export { SupportScreen as default } from '@features/Support/SupportScreen'
