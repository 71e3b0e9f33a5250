export { ActiveTripScreen as default } from '@features/ActiveTrip/ActiveTripScreen'
