import { useDeferredValue, type ReactNode } from 'react'

/** Drawn just after its screen's first frame: for what starts below the fold or under the keyboard. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}
