import { useIsFocused } from '@react-navigation/native'
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { create } from 'zustand'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { useIsLargeText } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'
import { useOverlays } from '@/store/overlays'
import { dismissToast, useToasts, type ToastMessage } from '@/store/toasts'

const SET_UP_AFTER_MS = 1000

function Message({ toast }: { toast: ToastMessage }): ReactElement {
  const t = useTranslate()
  const isLargeText = useIsLargeText()
  const { key, text, bad, undo } = toast
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text])
  return (
    <View testID="toast" style={[styles.toast, bad && styles.bad]}>
      <View role="alert" style={[styles.words, isLargeText && styles.wholeLine]}>
        <Icon name={bad ? 'warning' : 'check'} color={bad ? colors.onDark : colors.lime} />
        <Txt variant="label" ink="onDark" style={styles.text}>
          {text}
        </Txt>
      </View>
      {undo && (
        <Touch style={[styles.undo, !isLargeText && styles.beside]} onPress={() => dismissToast(key) && undo()}>
          <Txt variant="amount" ink="lime">
            {t('common.undo')}
          </Txt>
        </Touch>
      )}
    </View>
  )
}

/** How many screens in view have a strip for the toasts. */
const useStrips = create(() => 0)

const useIsCovered = (): boolean => useOverlays((overlays) => overlays.length > 0)

/** Goes in the footer of a screen that is tapped all over. The toasts then take room there, and lie over nothing. */
export function ToastStrip(): ReactElement | null {
  const isShown = useIsFocused()
  const isCovered = useIsCovered()
  const isInUse = isShown && !isCovered
  const toasts = useToasts().filter(({ held }) => !held)
  useLayoutEffect(() => {
    if (!isInUse) return undefined
    useStrips.setState((count) => count + 1, true)
    return () => useStrips.setState((count) => count - 1, true)
  }, [isInUse])
  if (!isInUse || toasts.length === 0) return null
  return (
    <View style={styles.strip}>
      {toasts.map((toast) => (
        <Message key={toast.key} toast={toast} />
      ))}
    </View>
  )
}

function Messages(): ReactElement {
  const hasStrip = useStrips() > 0
  const toasts = useToasts().filter(({ held }) => !held && !hasStrip)
  return (
    <View style={[styles.messages, toasts.some(({ undo }) => undo) && styles.raised]}>
      {toasts.map((toast) => (
        <Message key={toast.key} toast={toast} />
      ))}
    </View>
  )
}

// The library shows one toast at a time. Ours holds a list, so that two quick deletes can both be undone.
const LAYOUTS = { messages: () => <Messages /> }

function ShownToasts(): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  // A dialog lies at the foot, so what is said while it is open goes above it.
  const covered = useIsCovered()
  const position = useToasts((toasts) => covered && toasts.some(({ held }) => !held)) ? 'top' : 'bottom'
  useEffect(() => Toast.show({ type: 'messages', position }), [position])
  return (
    <Toast
      // On iOS the library does not move a toast that is already up.
      key={position}
      config={LAYOUTS}
      topOffset={top + space.sm}
      bottomOffset={bottom + sizes.dock + space.xl}
      autoHide={false}
      swipeable={false}
    />
  )
}

/** Above the dock and any pinned button. Taps pass through, except on Undo. */
export function Toasts(): ReactElement | null {
  // Set up once the first screen is drawn, so that neither the start nor the first save waits for the library.
  const [ready, setReady] = useState(false)
  useEffect(() => {
    const timer = setTimeout(setReady, SET_UP_AFTER_MS, true)
    return () => clearTimeout(timer)
  }, [])
  return useToasts((toasts) => ready || toasts.length > 0) ? <ShownToasts /> : null
}

const styles = StyleSheet.create({
  messages: {
    width: '100%',
    maxWidth: sizes.maxWidth,
    paddingHorizontal: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  strip: { gap: space.xs, paddingVertical: space.xxs },
  // Undo keeps clear of the add pill, which is where the thumb goes next.
  raised: { paddingBottom: sizes.bigTouch + space.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  bad: { backgroundColor: tones.red.ink },
  words: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none',
  },
  wholeLine: { flexBasis: '100%' },
  text: { flex: 1 },
  beside: { maxWidth: '45%' },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.lg },
})
