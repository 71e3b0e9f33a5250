export { TotalsScreen as default } from '@features/Records/TotalsScreen'
