import { useCallback, useLayoutEffect, useRef } from 'react'

/** A function that never changes and calls the latest `action`, so that a memoised part is not redrawn for it. */
export function useStableCallback<Args extends unknown[], Result>(
  action: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(action)
  useLayoutEffect(() => {
    latest.current = action
  })
  return useCallback((...args) => latest.current(...args), [])
}
