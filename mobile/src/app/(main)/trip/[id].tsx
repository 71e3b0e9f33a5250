export { SavedTripScreen as default } from '@features/TripEditor/SavedTripScreen'
