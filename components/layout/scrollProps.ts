import { Platform, type ScrollViewProps } from 'react-native'

/** For the scroll view of a screen, page or dialog. */
export const SCROLLING: ScrollViewProps = {
  keyboardShouldPersistTaps: 'handled',
  // A browser's keyboard must be able to scroll content that holds no control.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
}
