import type { Refusal } from '@/domain/refusals'
import { useAction, type Done } from '@/hooks/useAction'
import { periodLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { refusalMessage } from '@/i18n/refusalMessage'
import { i18n } from '@/i18n/translator'
import type { Book, Receipt } from '@/services/book'
import { commitAsking, type AskingPlan } from '@/services/commitAsking'
import { readSeasonsToName } from '@/services/reports/seasons'
import { showToast } from '@/store/toasts'
import { currentDay } from '@/store/today'

/** A change to the records as a screen asks for it: a service's plan, and what the farmer sees once it is saved. */
export interface Write<Question = never> extends AskingPlan<Question>, Omit<Done, 'undo'> {
  /** The toast offers Undo. */
  undoable?: boolean
  /** Awaited between the save and `next`. It must not reject, since the record is saved by then. */
  beforeNext?: () => Promise<void>
}

/** Asks the farmer whatever has to come first, and gives the write, or null when they back out. */
export type PrepareWrite<Question = never> = (book: Book) => Write<Question> | null | Promise<Write<Question> | null>

interface WriteHandlers {
  /** The draft that a save ends. */
  draftKey?: string
  /** Unless these are given, a toast says why nothing was saved. */
  onRefused?: (reason: Refusal) => void
  onFailure?: (message: string) => void
}

function toastRefusal(reason: Refusal): void {
  showToast({ text: refusalMessage(i18n.t, reason), bad: true })
}

/** More than this is a correction across many records, such as an animal's species, and not one save. */
const MOST_SEASONS_NAMED = 2

/** Names the season when Home leads with another, so that a save never seems to have been lost. */
async function savedMessage(book: Book, receipt: Receipt, message: string | undefined): Promise<string | undefined> {
  // The record is saved by now, so a failed read must not say otherwise.
  const seasons = await book.read((db) => readSeasonsToName(db, receipt, currentDay())).catch(() => [])
  if (seasons.length === 0 || seasons.length > MOST_SEASONS_NAMED) return message
  const season = seasons.map((one) => periodLabel(i18n.t, one)).join(', ')
  return message ? joined(message, season) : i18n.t('home.savedIn', { season })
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
      if (outcome.saved) {
        const message = await savedMessage(book, outcome.receipt, write.message)
        await write.beforeNext?.()
        return { ...write, message, undo: write.undoable ? outcome.receipt : undefined }
      }
      onRefused(outcome.reason)
      return null
    })
    return done !== null
  }
}
