import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false }

/** A phone keeps a covered screen as it was. The browser's twin does the same by hand. */
export function Stacked({ children }: { children: ReactNode }): ReactNode {
  return children
}
