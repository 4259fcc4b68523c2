import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AboveKeyboard } from '@/components/layout/keyboard'
import { SCROLLING } from '@/components/layout/scrollProps'
import { Scrim } from '@/components/overlays/Scrim'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space } from '@/constants/tokens'

export interface DialogProps {
  title: string
  message?: string
  onDismiss: () => void
  /** The buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode
  /** Where to scroll when the content changes, so that a field or a complaint that appears there is seen. */
  reveal?: 'start' | 'end'
  children: ReactNode
}

/** A question over the screen, within reach of the thumb and above the keyboard. Show it with `present`. */
export function Dialog({ title, message, onDismiss, footer, reveal, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  const scroller = useRef<ScrollView>(null)
  const [room, setRoom] = useState(Infinity)
  const [needed, setNeeded] = useState(0)

  // Also when the keyboard takes some of the room, which on iOS would leave the field out of sight.
  useEffect(() => {
    if (reveal) scroller.current?.scrollTo({ y: reveal === 'end' ? Math.max(needed - room, 0) : 0, animated: false })
  }, [reveal, needed, room])

  return (
    <AboveKeyboard inset={bottom} style={styles.scrim}>
      <Scrim onPress={onDismiss} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { marginTop: top + space.xxl, paddingBottom: bottom }]}
      >
        <ScrollView
          {...SCROLLING}
          ref={scroller}
          persistentScrollbar
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setNeeded(height)}
          contentContainerStyle={styles.content}
        >
          <Txt variant="figure" ink="heading" role="heading">
            {title}
          </Txt>
          {message ? <Txt ink="secondary">{message}</Txt> : null}
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, needed > room + 1 && styles.overContent]}>{footer}</View>}
      </View>
    </AboveKeyboard>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { padding: space.xl, paddingTop: space.xxl, paddingBottom: space.sm, gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.clear,
  },
  overContent: { borderTopColor: colors.outline },
})
