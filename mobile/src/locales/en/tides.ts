export const tides = {}
