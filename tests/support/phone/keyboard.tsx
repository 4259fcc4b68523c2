// react-native-keyboard-controller. Its views move on the phone's UI thread, so here they only keep what they were given.
import { useSyncExternalStore } from 'react'
import { ScrollView, View } from 'react-native'

import { state } from './state'

export function setKeyboardHeight(height: number) {
  state.keyboardHeight = height
  for (const listener of state.keyboardListeners) listener()
}

function subscribe(listener: () => void) {
  const { keyboardListeners } = state
  keyboardListeners.add(listener)
  return () => void keyboardListeners.delete(listener)
}

export function useKeyboardState(select) {
  const height = useSyncExternalStore(subscribe, () => state.keyboardHeight)
  return select({ height, isVisible: height > 0 })
}

export const KeyboardProvider = ({ children }) => children
export const KeyboardAvoidingView = (props) => <View {...props} />
export const KeyboardAwareScrollView = (props) => <ScrollView {...props} />
