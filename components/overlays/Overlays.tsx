import { useEffect, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { AccentContext, shownScreen } from '@/components/layout/accent'
import { useBackButton } from '@/hooks/useBackButton'
import { dismissOverlays, useOverlays } from '@/store/overlays'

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

  useBackButton(top?.dismiss ?? null, top)
  // Android builds the screens anew after a change of text size or language, while this store lives on.
  useEffect(() => dismissOverlays, [])

  return (
    <>
      <Coverable covered={top !== undefined}>{children}</Coverable>
      {overlays.map((overlay) => (
        <View key={overlay.key} style={StyleSheet.absoluteFill}>
          <Coverable covered={overlay !== top}>
            <AccentContext value={shownScreen.accent}>{overlay.content}</AccentContext>
          </Coverable>
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
