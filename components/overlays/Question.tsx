import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, type Action } from '@/components/controls/Button'
import { useKeyboardHeight } from '@/components/layout/keyboard'
import { Dialog, type DialogProps } from '@/components/overlays/Dialog'
import { useTextScale } from '@/components/text/fonts'
import { space } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

interface QuestionProps extends Omit<DialogProps, 'footer' | 'onDismiss'> {
  answer: Action
  /** The answer loses something. */
  danger?: boolean
  /** Its content may need the whole screen. */
  long?: boolean
  /** Stays in view above the buttons: a running total, say. */
  summary?: ReactNode
  onCancel: () => void
}

/** A dialog with figures or fields above its one answer. Show it with `present`. */
export function Question({ answer, danger, long, summary, onCancel, ...dialog }: QuestionProps): ReactElement {
  const t = useTranslate()
  const textScale = useTextScale()
  const isTight = useKeyboardHeight() > 0 || textScale > 1 || long
  const buttons = (
    <View style={[styles.buttons, isTight && styles.sideBySide]}>
      <View style={styles.button}>
        <Button {...answer} accent={danger ? 'red' : undefined} />
      </View>
      <View style={styles.button}>
        <Button label={t('common.cancel')} look="plain" tall={isTight} onPress={onCancel} />
      </View>
    </View>
  )
  return (
    <Dialog
      {...dialog}
      footer={
        <>
          {summary}
          {buttons}
        </>
      }
      onDismiss={onCancel}
    />
  )
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  // Where height is short, the buttons share a line if they fit on one.
  sideBySide: { flexDirection: 'row-reverse', flexWrap: 'wrap', rowGap: 0 },
  button: { flexGrow: 1, maxWidth: '100%' },
})
