import type { Book } from '@/db/engine/book'
import { prefer, remove, save, type Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { selectLastLinkedEntry } from '@/db/queries/entries/entries'
import { linkExists, linkOf, nextLink } from '@/domain/entries/links'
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

/** False, with nothing saved, when the entry's farm, crop or animal is gone, as can happen to a draft. */
export async function saveEntry(book: Book, entry: Entry, now: Date): Promise<boolean> {
  const gone = new Error('The link is gone')
  try {
    await book.commit(async (db) => {
      const [stored, directory] = await Promise.all([db.get('transactions', entry.id), readDirectory(db)])
      if (!linkExists(entry, directory)) throw gone
      const unit = entry.quantity === null ? null : entry.unit
      const change = save('transactions', { ...entry, unit, createdAt: stored?.createdAt ?? now.toISOString() })
      // Correcting an old entry says nothing of what the farmer is busy with now.
      return stored || entry.scope === 'general' ? [change] : [change, prefer({ lastLink: linkOf(entry) })]
    })
    return true
  } catch (error) {
    if (error === gone) return false
    throw error
  }
}

export function deleteEntry(book: Book, id: string): Promise<Receipt> {
  return book.commit([remove('transactions', id)])
}
