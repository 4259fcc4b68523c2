import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AboveKeyboard } from '@/components/layout/keyboard'
import { SCROLLING } from '@/components/layout/scrollProps'
import { colors, space } from '@/constants/tokens'

interface PageProps {
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode
  testID?: string
  children: ReactNode
}

/** A whole screen outside the navigator, such as the first run or the lock: no header, and content in the middle. */
export function Page({ footer, testID, children }: PageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View testID={testID} style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <AboveKeyboard style={styles.page}>
        <ScrollView {...SCROLLING} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </AboveKeyboard>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg, gap: space.md },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
})
