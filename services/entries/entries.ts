import { prefer, remove, save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { selectLastLinkedEntry } from '@/db/queries/entries/entries'
import { linkOf, nextLink } from '@/domain/entries/links'
import type { Entry, Link } from '@/domain/schema/entries'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'

export interface EntryStart {
  directory: Directory
  /** Null for a new entry, and for one that is gone. */
  entry: Entry | null
  /** What a new entry is for, unless its form was opened from something else. */
  usualLink: Link
}

export async function readEntryStart(db: Reader, id: string | null): Promise<EntryStart> {
  const [directory, { lastLink }, entry] = await Promise.all([
    readDirectory(db),
    db.preferences(),
    id === null ? null : db.get('transactions', id),
  ])
  // A restored book remembers no link, but its entries show which was last used.
  const last = lastLink ?? entry ?? (await selectLastLinkedEntry(db))
  return { directory, entry, usualLink: nextLink(last, directory) }
}

/** A new entry is stamped with `now`, and its link is where the next one starts. */
export function saveEntry(entry: Entry, now: Date): Plan {
  return async (db) => {
    const stored = await db.get('transactions', entry.id)
    const unit = entry.quantity === null ? null : entry.unit
    const change = save('transactions', { ...entry, unit, createdAt: stored?.createdAt ?? now.toISOString() })
    // Correcting an old entry says nothing of what the farmer is busy with now.
    return stored || entry.scope === 'general' ? [change] : [change, prefer({ lastLink: linkOf(entry) })]
  }
}

export const deleteEntry = (id: string): Plan => [remove('transactions', id)]
