const USUAL_SIZE = 16

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE

export const useSystemTextScale = (): number => scale
