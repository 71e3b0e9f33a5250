export { AdvisoriesScreen as default } from '@features/Advisories/AdvisoriesScreen'
