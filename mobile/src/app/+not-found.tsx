export { NotFoundScreen as default } from '@features/Errors/NotFoundScreen'
