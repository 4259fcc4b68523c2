import { remove, save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import type { EntryKind } from '@/domain/choices'
import type { CategoryFacts } from '@/domain/entries/categories'
import type { FirstLink } from '@/domain/entries/firstLink'
import type { Entry, Link } from '@/domain/schema/entries'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readCategoryFacts } from '@/services/entries/categories'
import { readFirstLink, rememberLink } from '@/services/farms/firstLink'

export interface EntryStart {
  directory: Directory
  categories: CategoryFacts
  /** Null for a new entry, and for one that is gone. */
  entry: Entry | null
  /** What a new entry starts on. */
  first: FirstLink | null
}

export async function readEntryStart(
  db: Reader,
  of: { id: string } | { kind: EntryKind; link?: Link },
): Promise<EntryStart> {
  const [directory, categories] = await Promise.all([readDirectory(db), readCategoryFacts(db)])
  if ('id' in of) return { directory, categories, entry: await db.get('transactions', of.id), first: null }
  return { directory, categories, entry: null, first: await readFirstLink(db, of.kind, of.link) }
}

/** A new entry is stamped with `now`, and its link is where the next one starts. */
export function saveEntry(entry: Entry, now: Date): Plan {
  return async (db) => {
    const stored = await db.get('transactions', entry.id)
    const unit = entry.quantity === null ? null : entry.unit
    const change = save('transactions', { ...entry, unit, createdAt: stored?.createdAt ?? now.toISOString() })
    // Correcting an old entry says nothing of what the farmer is busy with now.
    return stored ? [change] : [change, ...(await rememberLink(db, entry.kind, entry))]
  }
}

export const deleteEntry = (id: string): Plan => [remove('transactions', id)]
