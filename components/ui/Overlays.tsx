import { useEffect, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'

import { useOverlays } from '@/store/overlays'

/** Hides its content from touch and screen readers while something lies over it, and keeps it mounted. */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={covered}
      {...(Platform.OS === 'web' && { inert: covered })}
      collapsable={false}
      style={styles.fill}
    >
      {children}
    </View>
  )
}

/** Dialogs and sheets are drawn in the app's own tree: a native modal would cover the toasts and the lock. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const overlays = useOverlays()
  const top = overlays.at(-1)

  useEffect(() => {
    if (!top || Platform.OS !== 'android') return undefined
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      top.dismiss()
      return true
    })
    return () => back.remove()
  }, [top])

  return (
    <>
      <Coverable covered={top !== undefined}>{children}</Coverable>
      {overlays.map((overlay) => (
        <View key={overlay.key} style={StyleSheet.absoluteFill}>
          <Coverable covered={overlay !== top}>{overlay.content}</Coverable>
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
