import type { Refusal } from '@/domain/refusals'
import { useAction, type Done } from '@/hooks/useAction'
import { refusalMessage } from '@/i18n/refusalMessage'
import { i18n } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { commitAsking, type AskingPlan } from '@/services/commitAsking'
import { showToast } from '@/store/toasts'

/** A change to the records as a screen asks for it: a service's plan, and what the farmer sees once it is saved. */
export interface Write<Question = never> extends AskingPlan<Question>, Omit<Done, 'undo'> {
  /** The toast offers Undo. */
  undoable?: boolean
}

/** Asks the farmer whatever has to come first, and gives the write, or null when they back out. */
export type PrepareWrite<Question = never> = (book: Book) => Write<Question> | null | Promise<Write<Question> | null>

interface WriteHandlers {
  /** The draft that a save ends. */
  draftKey?: string
  /** Unless these are given, a toast says why nothing was saved. */
  onRefused?: (reason: Refusal) => void
  onFailure?: () => void
}

function toastRefusal(reason: Refusal): void {
  showToast({ text: refusalMessage(i18n.t, reason), bad: true })
}

/** Commits one write at a time and shows how it ended. Resolves to whether it was saved. */
export function useWrite({ draftKey, onRefused = toastRefusal, onFailure }: WriteHandlers = {}): <Question>(
  prepare: PrepareWrite<Question>,
) => Promise<boolean> {
  const run = useAction(onFailure)

  return async (prepare) => {
    const done = await run(async (book): Promise<Done | null> => {
      const write = await prepare(book)
      const outcome = write && (await commitAsking(book, write, draftKey))
      if (!write || !outcome) return null
      if (outcome.saved) return { ...write, undo: write.undoable ? outcome.receipt : undefined }
      onRefused(outcome.reason)
      return null
    })
    return done !== null
  }
}
