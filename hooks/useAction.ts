import { useRef } from 'react'

import { successFeedback } from '@/device/haptics'
import { useBook } from '@/hooks/useBook'
import { i18n } from '@/i18n/translator'
import type { Book, Receipt } from '@/services/book'
import { showToast } from '@/store/toasts'

/** How something that the farmer did ended well. */
export interface Done {
  /** The toast; "Saved" unless given. */
  message?: string
  /** Offers to take the change back. */
  undo?: Receipt
}

async function takeBack(book: Book, receipt: Receipt): Promise<void> {
  const undone = await book.undo(receipt).catch(() => false)
  showToast(undone ? { text: i18n.t('common.undone') } : { text: i18n.t('common.undoFailed'), bad: true })
}

function toastFailure(): void {
  showToast({ text: i18n.t('common.writeFailed'), bad: true })
}

/**
 * The action resolves to null when the farmer backed out. The result is null then too, and after a failure.
 * What `onDone` does is drawn in one go with the toast and the new figures.
 */
type RunAction = <Result extends Done>(
  action: (book: Book) => Promise<Result | null>,
  onDone?: (done: Result) => void,
) => Promise<Result | null>

/** Runs one write at a time, so that a double tap acts once, and tells the farmer how it went. */
export function useAction(onFailure: () => void = toastFailure): RunAction {
  const book = useBook()
  const running = useRef(false)

  return async (action, onDone) => {
    if (running.current) return null
    running.current = true
    try {
      const done = await action(book)
      if (done) {
        // Behind the screens' own queries.
        await book.read(async () => undefined, 'caughtUp')
        const { message = i18n.t('common.saved'), undo } = done
        onDone?.(done)
        successFeedback()
        showToast({ text: message, undo: undo && (() => void takeBack(book, undo)) })
      }
      return done
    } catch {
      onFailure()
      return null
    } finally {
      running.current = false
    }
  }
}
