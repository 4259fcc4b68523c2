import { PixelRatio, useWindowDimensions } from 'react-native'

/** How many times larger than usual the farmer has set the system's text. */
export const textScale = (): number => PixelRatio.getFontScale()

/** The same, and redraws when the setting changes. */
export const useTextScale = (): number => useWindowDimensions().fontScale
