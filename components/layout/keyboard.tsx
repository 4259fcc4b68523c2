import { createContext, useContext, useState, type ReactElement } from 'react'
import { View, type ScrollViewProps } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller'

import type { AboveKeyboardProps, WatchKeyboardProps } from '@/components/layout/keyboardProps'
import { sizes } from '@/constants/tokens'

/** Wraps the app once. iOS would otherwise raise an unseen keyboard at every launch, to warm it up. */
export function WatchKeyboard({ children }: WatchKeyboardProps): ReactElement {
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>
}

/** From the foot of the screen, so it includes the navigation bar. */
export const useKeyboardHeight = (): number => useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))

/** How much of the pinned footer shows above the keyboard. */
const FooterHeight = createContext(0)

/** Shrinks to the room above the keyboard, for which edge-to-edge Android no longer resizes the window. */
export function AboveKeyboard({ style, inset = 0, footer, children }: AboveKeyboardProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} style={style}>
      <FooterHeight value={footer ? Math.max(footerHeight - inset, 0) : 0}>{children}</FooterHeight>
      {footer ? <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</View> : null}
    </KeyboardAvoidingView>
  )
}

/** Scrolls the focused field, and the message under it, clear of the keyboard and the footer. iOS does not by itself. */
export function FieldScrollView(props: ScrollViewProps): ReactElement {
  const bottomOffset = useContext(FooterHeight) + sizes.touch
  // The library adds the keyboard's height to the end of the content. `AboveKeyboard` has made that room already.
  const extraKeyboardSpace = -useKeyboardHeight()
  return <KeyboardAwareScrollView {...props} bottomOffset={bottomOffset} extraKeyboardSpace={extraKeyboardSpace} />
}
