export const advisories = {}
