export { TidesScreen as default } from '@features/Tides/TidesScreen'
