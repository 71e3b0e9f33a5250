export const speech = {}
