export { AdvisoryDetailScreen as default } from '@features/Advisories/AdvisoryDetailScreen'
