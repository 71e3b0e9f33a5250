export { NewCatchScreen as default } from '@features/CatchEditor/NewCatchScreen'
