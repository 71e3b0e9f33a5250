export { TripsScreen as default } from '@features/Trips/TripsScreen'
