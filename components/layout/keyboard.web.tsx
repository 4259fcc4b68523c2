// A browser makes room for its own keyboard, and scrolls the focused field into view.
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import type { AboveKeyboardProps, WatchKeyboardProps } from '@/components/layout/keyboardProps'

export const WatchKeyboard = ({ children }: WatchKeyboardProps): ReactNode => children

export const useKeyboardHeight = (): number => 0

export function AboveKeyboard({ style, footer, children }: AboveKeyboardProps): ReactElement {
  return (
    <View style={style}>
      {children}
      {footer}
    </View>
  )
}

export const FieldScrollView = ScrollView
