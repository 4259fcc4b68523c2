import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useStableCallback } from '@/hooks/useStableCallback'

/**
 * Takes Android's Back for something outside the navigator; null leaves it alone.
 * The newest listener hears Back first, so a change of `renewWith` puts this one in front again.
 */
export function useBackButton(onBack: (() => void) | null, renewWith?: unknown): void {
  const wanted = onBack !== null && Platform.OS === 'android'
  const goBack = useStableCallback(() => onBack?.())
  useEffect(() => {
    if (!wanted) return undefined
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack()
      return true
    })
    return () => listener.remove()
  }, [wanted, renewWith, goBack])
}
