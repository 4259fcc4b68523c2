import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

import { useStableCallback } from '@/hooks/useStableCallback'

/** By then the screen has slid in and is drawn whole. */
const SETTLED_MS = 300

/** Runs `work` each time that the screen has been shown and left alone, to get ready for what is likely to come next. */
export function useIdle(work: () => void): void {
  const run = useStableCallback(work)
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(run, SETTLED_MS)
      return () => clearTimeout(timer)
    }, [run]),
  )
}
