import { useRef } from 'react'

import { successFeedback } from '@/device/haptics'
import { reportFailure } from '@/hooks/reportFailure'
import { useBook } from '@/hooks/useBook'
import { i18n } from '@/i18n/translator'
import type { Book, Receipt } from '@/services/book'
import { showToast, type News } from '@/store/toasts'

/** How something that the farmer did ended well. */
export interface Done {
  /** The toast; "Saved" unless given. */
  message?: string
  /** Offers to take the change back. */
  undo?: Receipt
  /** Runs just before the toast shows, so that both are drawn together. */
  next?: () => void
}

function toastFailure(text: string): void {
  showToast({ text, bad: true })
}

function takeBack(book: Book, receipt: Receipt): Promise<News> {
  return book.undo(receipt).then(
    ({ saved }) => ({ text: i18n.t(saved ? 'common.undone' : 'refusals.movedOn'), bad: !saved }),
    (error: unknown) => ({ text: reportFailure(error), bad: true }),
  )
}

/** The action resolves to null when the farmer backed out. The result is null then too, and after a failure. */
type RunAction = <Result extends Done>(action: (book: Book) => Promise<Result | null>) => Promise<Result | null>

/** Runs one action at a time, so that a double tap acts once, and tells the farmer how it went. */
export function useAction(onFailure: (message: string) => void = toastFailure): RunAction {
  const book = useBook()
  const running = useRef(false)

  return async (action) => {
    if (running.current) return null
    running.current = true
    try {
      const done = await action(book)
      if (done) {
        const { message = i18n.t('common.saved'), undo, next } = done
        next?.()
        successFeedback()
        showToast({ text: message, undo: undo && (() => takeBack(book, undo)) })
      }
      return done
    } catch (error) {
      onFailure(reportFailure(error))
      return null
    } finally {
      running.current = false
    }
  }
}
