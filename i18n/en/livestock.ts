export const livestock = {}
