export { NewTripScreen as default } from '@features/TripEditor/NewTripScreen'
