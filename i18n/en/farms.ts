export const farms = {}
