import { paise, type Paise } from '@/domain/money'
import type { Entry } from '@/domain/schema/entries'

/** An expense counts below zero. */
export function signedAmount({ kind, amountPaise }: Pick<Entry, 'kind' | 'amountPaise'>): Paise {
  return paise(kind === 'expense' ? -amountPaise : amountPaise)
}
