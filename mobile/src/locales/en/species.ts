export const species = {}
