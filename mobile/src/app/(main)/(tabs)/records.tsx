export { RecordsScreen as default } from '@features/Records/RecordsScreen'
