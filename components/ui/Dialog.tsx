import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AboveKeyboard } from '@/components/ui/keyboard'
import { Scrim } from '@/components/ui/Scrim'
import { Txt } from '@/components/ui/Txt'
import { colors, radii, sizes, space } from '@/constants/tokens'

interface DialogProps {
  title: string
  message?: string
  onDismiss: () => void
  children: ReactNode
}

/** A question over the screen, within reach of the thumb and above the keyboard. Show it with `present`. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <AboveKeyboard inset={bottom} style={styles.scrim}>
      <Scrim onPress={onDismiss} />
      <View role="dialog" aria-modal aria-label={title} style={[styles.panel, { marginTop: top + space.xxl }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          <Txt variant="figure" ink="heading" role="heading">
            {title}
          </Txt>
          {message ? <Txt ink="secondary">{message}</Txt> : null}
          {children}
        </ScrollView>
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
  content: { padding: space.xl, paddingTop: space.xxl, gap: space.md },
})
