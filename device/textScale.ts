import { useWindowDimensions } from 'react-native'

/** The system's text size. Only `TextSettings` reads it, and hands it to every text and layout as `useTextScale`. */
export const useSystemTextScale = (): number => useWindowDimensions().fontScale
