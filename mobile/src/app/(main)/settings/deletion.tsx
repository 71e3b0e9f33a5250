export { DeletionScreen as default } from '@features/Support/DeletionScreen'
