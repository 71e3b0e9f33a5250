export const boundary = {}
