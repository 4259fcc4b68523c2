import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/controls/Button'
import { Touch } from '@/components/controls/Touch'
import { Dialog } from '@/components/overlays/Dialog'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space } from '@/constants/tokens'
import { i18n } from '@/i18n/translator'
import { present } from '@/store/overlays'

interface Answer<Value> {
  value: Value
  label: string
  /** What this answer would lead to. Answers that have one are drawn as equals, with none favoured. */
  caption?: string
  /** It loses something. */
  danger?: boolean
}

interface Question<Value> {
  title: string
  message?: string
  answers: readonly Answer<Value>[]
  /** The way out that changes nothing; "Cancel" unless given. */
  cancelLabel?: string
}

function answerButton<Value>(answer: Answer<Value>, first: boolean, close: (value: Value) => void): ReactElement {
  const { value, label, caption, danger } = answer
  return caption ? (
    <Touch key={label} onPress={() => close(value)} style={styles.outlined}>
      <Txt variant="strong">{label}</Txt>
      <Txt variant="caption">{caption}</Txt>
    </Touch>
  ) : (
    <Button
      key={label}
      label={label}
      look={first ? 'main' : 'soft'}
      accent={danger ? 'red' : undefined}
      onPress={() => close(value)}
    />
  )
}

/** Resolves to the answer's value, or null when the farmer backs out. */
export function ask<const Value>({ title, message, answers, cancelLabel }: Question<Value>): Promise<Value | null> {
  return present<Value>((close) => {
    const buttons = answers.map((answer, index) => answerButton(answer, index === 0, close))
    // Several answers could fill the screen, so they scroll with the question.
    const isPinned = answers.length === 1
    const footer = (
      <>
        {isPinned && buttons}
        <Button label={cancelLabel ?? i18n.t('common.cancel')} look="plain" onPress={() => close(null)} />
      </>
    )
    return (
      <Dialog title={title} message={message} footer={footer} onDismiss={() => close(null)}>
        {!isPinned && buttons}
      </Dialog>
    )
  })
}

type Confirmation = Omit<Question<true>, 'answers'> & Pick<Answer<true>, 'label' | 'danger'>

export async function confirm({ label, danger, ...question }: Confirmation): Promise<boolean> {
  return (await ask({ ...question, answers: [{ value: true, label, danger }] })) !== null
}

export function confirmDelete(title: string, message?: string): Promise<boolean> {
  return confirm({ title, message, label: i18n.t('common.delete'), danger: true })
}

/** Says why something cannot be done. */
export function explain(title: string, message: string): Promise<null> {
  return ask<never>({ title, message, answers: [], cancelLabel: i18n.t('common.ok') })
}

const styles = StyleSheet.create({
  outlined: { padding: space.md, borderRadius: radii.button, borderWidth: sizes.outline, borderColor: colors.outline },
})
