import type { Book } from '@/db/engine/book'
import type { Outcome, Plan } from '@/db/engine/commit'
import { refuse, type Unconfirmed } from '@/domain/refusals'

/** A plan, with the way to put its question to the farmer. */
export interface AskingPlan<Question> {
  plan: Plan<Unconfirmed<Question>>
  /** Gives the plan to try with the answer, or null when the farmer backs out. */
  ask?: (question: Question) => Promise<Plan<Unconfirmed<Question>> | null>
}

/** Commits a plan, asking whatever it wants answered first. Null when the farmer backs out. */
export async function commitAsking<Question>(
  book: Book,
  { plan, ask }: AskingPlan<Question>,
  draftKey?: string,
): Promise<Outcome | null> {
  const outcome = await book.commit(plan, draftKey)
  if (outcome.saved) return outcome
  if (outcome.reason.cause !== 'unconfirmed') return refuse(outcome.reason)
  if (!ask) throw new Error('The plan has a question, and its screen does not ask it')
  const answered = await ask(outcome.reason.question)
  return answered && commitAsking(book, { plan: answered, ask }, draftKey)
}
