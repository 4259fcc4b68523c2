import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { LockScreen } from '@/app/lock/LockScreen'
import { useLock } from '@/app/lock/lockState'
import { LostPinScreen } from '@/app/lock/LostPinScreen'
import { Trouble } from '@/components/layout/Trouble'
import { Coverable } from '@/components/overlays/Overlays'
import { Toasts } from '@/components/overlays/Toasts'
import { colors } from '@/constants/tokens'
import { useBackButton } from '@/hooks/useBackButton'
import { useTranslate } from '@/hooks/useLanguage'
import { useStableCallback } from '@/hooks/useStableCallback'
import { useOverlays } from '@/store/overlays'

function Cover(): ReactElement {
  const t = useTranslate()
  const { stage, wasOpen, check } = useLock()
  const overlays = useOverlays()

  useEffect(() => {
    if (stage === 'locked') Keyboard.dismiss()
  }, [stage])

  // Back does nothing behind the lock, also after a dialog has opened underneath.
  useBackButton(wasOpen ? () => undefined : null, overlays)

  return (
    <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      {stage === 'locked' && <LockScreen />}
      {stage === 'lost' && <LostPinScreen />}
      {stage === 'failed' && <Trouble title={t('lock.cannotCheck')} message={t('lock.staysLocked')} onRetry={check} />}
    </View>
  )
}

/** Draws nothing of the app before the first unlock. After that it covers the screens and leaves them as they are. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { stage, wasOpen, away, check } = useLock()
  const covered = stage !== 'open' || away
  // Deferred, the first screen is built in slices, and the database's answers come in between them.
  const isDrawn = useDeferredValue(wasOpen, false)

  // A check also fails while the database will not open, and this mounts anew once it does.
  const retry = useStableCallback(() => stage === 'failed' && check())
  useEffect(() => void retry(), [retry])

  return (
    <>
      <Coverable covered={covered}>{isDrawn && children}</Coverable>
      {covered ? <Cover /> : isDrawn && <Toasts />}
    </>
  )
}

const styles = StyleSheet.create({ cover: { backgroundColor: colors.page } })
