import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export interface WatchKeyboardProps {
  children: ReactNode
}

export interface AboveKeyboardProps {
  style: StyleProp<ViewStyle>
  /** The safe area's bottom inset that the content pads for, and that the keyboard covers. */
  inset?: number
  /** Pinned under the content. A focused field is scrolled clear of it. */
  footer?: ReactNode
  children: ReactNode
}
