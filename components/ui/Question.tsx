import type { ReactElement, ReactNode } from 'react'

import { Button, type Action } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { useTranslate } from '@/hooks/useLanguage'

interface QuestionProps {
  title: string
  message?: string
  answer: Action
  /** The answer loses something. */
  danger?: boolean
  onCancel: () => void
  children: ReactNode
}

/** A dialog with figures or fields above its one answer. Show it with `present`. */
export function Question({ title, message, answer, danger, onCancel, children }: QuestionProps): ReactElement {
  const t = useTranslate()
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      {children}
      <Button {...answer} accent={danger ? 'red' : undefined} />
      <Button label={t('common.cancel')} look="plain" onPress={onCancel} />
    </Dialog>
  )
}
