// What the entry form says about the heads of a sale or purchase.
import { isOpen, type EntryValues } from '@/domain/entries/entryValues'
import { headsIn, isTrade } from '@/domain/livestock/history'
import { quantityText } from '@/domain/numbers'
import type { Entry } from '@/domain/schema/entries'

/** Whether saving makes the entry a sale or purchase of this animal, which it was not before. */
export function startsEvent(
  entry: Pick<EntryValues, 'kind' | 'category' | 'animalId' | 'species'>,
  stored: Entry | null,
): boolean {
  const wasSo = stored?.category === entry.category && stored.animalId === entry.animalId
  return entry.species !== null && isTrade(entry) && !wasSo
}

export const countsHeads = (values: EntryValues): boolean =>
  isOpen(values, 'quantity') && values.unit === 'count' && values.quantity !== ''

/** The number of heads as it is typed. Empty while a saved entry's is left as it was. */
export function headsTyped(values: EntryValues, stored: Entry | null): string {
  if (!countsHeads(values)) return values.count
  const isAsSaved = stored && !startsEvent(values, stored) && values.quantity === quantityText(headsIn(stored))
  return isAsSaved ? '' : values.quantity
}
