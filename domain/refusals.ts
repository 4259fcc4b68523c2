import type { Problem } from '@/domain/schema/parser'
import type { Table } from '@/domain/schema/tables'

/** A record that a write or a draft names, and that can no longer be chosen. */
export type Unusable =
  | { cause: 'gone'; table: Table }
  | { cause: 'archived'; table: Table; record: { id: string; name: string; archived: boolean } }

/** Why a write cannot be made. Each cause has its sentence under `refusals` in the translation tables. */
export type Refusal =
  | Unusable
  | { cause: 'badFields'; problems: Partial<Record<string, Problem>> }
  | { cause: 'inUse' | 'movedOn' }
  | { cause: 'notSettled' }
  | { cause: 'workMissing' | 'notDaily' | 'notEmployed' }
  | { cause: 'kindLocked' }
  | { cause: 'alreadyGone' | 'alreadyBought' | 'partOfEvent' | 'billHoldsEvent' | 'eventGone' }

/** The write can be made once the farmer has answered `question`. */
export interface Unconfirmed<Question> {
  cause: 'unconfirmed'
  question: Question
}

/** The answer to a write that changed nothing. */
export interface Refused<Reason = Refusal> {
  saved: false
  reason: Reason
}

export const refuse = (reason: Refusal): Refused => ({ saved: false, reason })

export function askFirst<Question>(question: Question): Refused<Unconfirmed<Question>> {
  return { saved: false, reason: { cause: 'unconfirmed', question } }
}
