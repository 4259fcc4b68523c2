import { remove, save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import type { Category, EntryKind } from '@/domain/choices'
import { NO_RECORDS, type BillRecords } from '@/domain/entries/bills'
import type { CategoryFacts } from '@/domain/entries/categories'
import type { FirstLink } from '@/domain/entries/firstLink'
import type { Entry, Link } from '@/domain/schema/entries'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readBillRecords } from '@/services/entries/bills'
import { readCategoryFacts } from '@/services/entries/categories'
import { readFirstLink } from '@/services/farms/firstLink'

/** Opens a saved record's whole bill, or with `alone` only that entry. */
export interface SavedEntry {
  id: string
  alone?: boolean
}

export interface NewEntry {
  kind: EntryKind
  link?: Link
  partyId?: string
  category?: Category
}

export interface EntryStart {
  directory: Directory
  categories: CategoryFacts
  /** Empty for a new entry, and for one that is gone. */
  records: BillRecords
  /** What a new entry starts on. */
  first: FirstLink | null
}

async function readSaved(db: Reader, { id, alone }: SavedEntry): Promise<BillRecords> {
  return alone ? { entries: await db.getAll('transactions', [id]), payments: [] } : readBillRecords(db, id)
}

export async function readEntryStart(db: Reader, of: SavedEntry | NewEntry): Promise<EntryStart> {
  const [directory, categories, records, first] = await Promise.all([
    readDirectory(db),
    readCategoryFacts(db),
    'id' in of ? readSaved(db, of) : NO_RECORDS,
    'id' in of ? null : readFirstLink(db, of.kind, of.link),
  ])
  return { directory, categories, records, first }
}

/** Corrects one entry, and leaves the rest of its bill as it is. */
export const saveEntryAlone = (entry: Entry): Plan => [save('transactions', entry)]

export const deleteEntry = (id: string): Plan => [remove('transactions', id)]
