import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/controls/Button'
import { space } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

interface StepperProps {
  onStep: (step: -1 | 1) => void
  /** There is nothing later to step to. */
  atLatest: boolean
  onDark?: boolean
  children: ReactNode
}

/** Arrows to the earlier and the later day or period, on either side of its name. */
export function Stepper({ onStep, atLatest, onDark, children }: StepperProps): ReactElement {
  const t = useTranslate()
  return (
    <View style={styles.row}>
      <IconButton label={t('periods.previous')} icon="previous" onDark={onDark} onPress={() => onStep(-1)} />
      <View style={styles.middle}>{children}</View>
      <IconButton label={t('periods.next')} icon="next" onDark={onDark} disabled={atLatest} onPress={() => onStep(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { flex: 1 },
})
