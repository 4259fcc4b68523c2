import { memo, useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Toast from 'react-native-toast-message'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { Txt } from '@/components/text/Txt'
import { colors, MOST_LEAD_SCALE, radii, space, tones } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'
import { dismissToast, undoToast, type ToastMessage } from '@/store/toasts'

const SLIDE = { type: 'timing', duration: 180 } as const

function Message({ toast }: { toast: ToastMessage }): ReactElement {
  const t = useTranslate()
  const { text, bad, undo } = toast
  return (
    <View testID="toast" style={[styles.toast, bad && styles.bad]}>
      <View role="alert" style={styles.words}>
        <Icon name={bad ? 'warning' : 'check'} color={bad ? colors.onDark : colors.lime} />
        <Txt variant="label" ink="onDark" style={styles.text}>
          {text}
        </Txt>
      </View>
      {undo && (
        // The library takes a thumb that moves by two points for a swipe, which must not cancel this tap.
        <Touch cancelable={false} style={styles.undo} onPress={() => undoToast(toast)}>
          <Txt variant="amount" ink="lime" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
            {t('common.undo')}
          </Txt>
        </Touch>
      )}
    </View>
  )
}

interface MessagesProps {
  toasts: readonly ToastMessage[]
  onHeight?: (height: number) => void
}

/** It has no toasts until the library is told to show them. */
function Messages({ toasts, onHeight }: Partial<MessagesProps>): ReactElement | null {
  if (!toasts) return null
  return (
    <View style={styles.messages} onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}>
      {toasts.map((toast) => (
        <Message key={toast.key} toast={toast} />
      ))}
    </View>
  )
}

// The library shows one toast at a time. Ours holds a list, so that two quick deletes can both be undone.
const LAYOUTS = { messages: ({ props }: { props: Partial<MessagesProps> }) => <Messages {...props} /> }

interface ToastMessagesProps extends MessagesProps {
  position: 'top' | 'bottom'
  /** From that edge of the parent. */
  offset?: number
}

/** The library slides these toasts in from an edge of the parent, and lets a swipe send them away unless one has Undo. */
export const ToastMessages = memo(function ToastMessages(props: ToastMessagesProps): ReactElement {
  const { toasts, onHeight, position, offset = 0 } = props
  useLayoutEffect(() => {
    Toast.show({
      type: 'messages',
      props: { toasts, onHeight },
      swipeable: !toasts.some(({ undo }) => undo),
      onHide: () => toasts.forEach(({ key }) => dismissToast(key)),
    })
  }, [toasts, onHeight])
  return (
    <Toast
      config={LAYOUTS}
      type="messages"
      position={position}
      topOffset={offset}
      bottomOffset={offset}
      animationConfig={SLIDE}
      avoidKeyboard={false}
      autoHide={false}
    />
  )
})

const styles = StyleSheet.create({
  messages: { width: '100%', paddingHorizontal: space.sm, paddingVertical: space.xs, gap: space.xs },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.toast,
  },
  bad: { backgroundColor: tones.red.ink },
  words: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.md },
})
