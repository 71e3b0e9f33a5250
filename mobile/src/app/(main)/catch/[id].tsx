export { EditCatchScreen as default } from '@features/CatchEditor/EditCatchScreen'
