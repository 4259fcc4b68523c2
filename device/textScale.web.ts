const USUAL_SIZE = 16

/** React Native Web sets text in pixels, so the browser's font size setting has no effect unless the app applies it. */
export const UNAPPLIED_TEXT_SCALE: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE

export const textScale = (): number => UNAPPLIED_TEXT_SCALE
