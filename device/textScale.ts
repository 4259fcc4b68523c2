import { PixelRatio } from 'react-native'

/** How many times larger than usual the farmer has set the system's text. */
export const textScale = (): number => PixelRatio.getFontScale()

/** The part of that which the platform leaves to the app: none, on a phone. */
export const UNAPPLIED_TEXT_SCALE: number = 1
