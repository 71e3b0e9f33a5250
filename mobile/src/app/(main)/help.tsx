export { HelpScreen as default } from '@features/Help/HelpScreen'
