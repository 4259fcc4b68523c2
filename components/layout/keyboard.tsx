import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform, View, type StyleProp, type ViewStyle } from 'react-native'

function watchKeyboard(notify: () => void): () => void {
  const listeners = [Keyboard.addListener('keyboardDidShow', notify), Keyboard.addListener('keyboardDidHide', notify)]
  return () => listeners.forEach((listener) => listener.remove())
}

const keyboardHeight = (): number => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0)

/** On Android it leaves out the navigation bar, which the safe area already makes room for. */
export const useKeyboardHeight = (): number => useSyncExternalStore(watchKeyboard, keyboardHeight)

interface AboveKeyboardProps {
  style: StyleProp<ViewStyle>
  /** The safe area's bottom inset that the content pads for, and that the keyboard covers. */
  inset?: number
  children: ReactNode
}

/**
 * Keeps its content above the keyboard, for which edge-to-edge Android no longer resizes the window.
 * `KeyboardAvoidingView` misses a keyboard that was up before it mounted, and Android does not report one twice.
 */
export function AboveKeyboard({ style, inset = 0, children }: AboveKeyboardProps): ReactElement {
  const paddingBottom = useKeyboardHeight()
  if (Platform.OS !== 'ios') return <View style={[style, paddingBottom > 0 && { paddingBottom }]}>{children}</View>
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} style={style}>
      {children}
    </KeyboardAvoidingView>
  )
}
