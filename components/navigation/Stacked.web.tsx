import { useIsFocused } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

/** Any other presentation takes a covered screen out of the layout, where its lists lose their rows and their place. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, presentation: 'transparentModal' }

/** Keeps a covered screen laid out, as a phone does, but neither drawn nor reachable. */
export function Stacked({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { contentVisibility: 'hidden' } as ViewStyle,
})
