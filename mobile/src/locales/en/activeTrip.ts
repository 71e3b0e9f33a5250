export const activeTrip = {}
