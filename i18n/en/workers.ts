export const workers = {}
