import sumBy from 'lodash/sumBy'

import { PAGE_SIZE } from '@/constants/limits'
import type { Book } from '@/db/engine/book'
import type { Reader } from '@/db/engine/reader'
import { selectEntries, selectEntriesById, tallyMatches } from '@/db/queries/entries/entries'
import { newestFirst, type EntryFilter, type LoadedEntries } from '@/domain/entries/entries'
import { totalsOf, type Totals } from '@/domain/reports/totals'

export interface EntryTotals extends Totals {
  count: number
}

/** Of everything that matches, however much of it is loaded. */
export async function readEntryTotals(db: Reader, filter: EntryFilter): Promise<EntryTotals> {
  const sums = await tallyMatches(db, filter)
  return { ...totalsOf(sums), count: sumBy(sums, (sum) => sum.count) }
}

async function withNextPage(db: Reader, filter: EntryFilter, loaded?: LoadedEntries): Promise<LoadedEntries> {
  const page = await selectEntries(db, filter, PAGE_SIZE, loaded?.end)
  return { entries: [...(loaded?.entries ?? []), ...page], end: page[PAGE_SIZE - 1] ?? null }
}

async function withChanges(
  db: Reader,
  filter: EntryFilter,
  loaded: LoadedEntries,
  ids: string[],
): Promise<LoadedEntries> {
  const changed = await selectEntriesById(db, filter, ids, loaded.end)
  const kept = loaded.entries.filter(({ id }) => !ids.includes(id))
  return { entries: newestFirst([...kept, ...changed]), end: loaded.end }
}

export interface EntryWatch {
  loadMore(): void
  stop(): void
}

interface Watcher {
  onChange: (loaded: LoadedEntries) => void
  onError: (error: unknown) => void
}

/**
 * Loads a list of entries a page at a time, and keeps it true. After a write it reads only the entries that changed,
 * so a save costs the same however far the list has been scrolled.
 */
export function watchEntries(book: Book, filter: EntryFilter, { onChange, onError }: Watcher): EntryWatch {
  let loaded: LoadedEntries = { entries: [], end: null }
  let stopped = false
  let loadingMore = false

  // `loaded` changes inside the book's queue, so each step starts from the one before it.
  function step(read: (db: Reader) => Promise<LoadedEntries>): Promise<void> {
    return book
      .read(async (db) => (stopped ? loaded : (loaded = await read(db))), 'watchEntries')
      .then(
        (result) => void (stopped || onChange(result)),
        (error: unknown) => void (stopped || onError(error)),
      )
  }

  const start = (): void => void step((db) => withNextPage(db, filter))
  start()
  const unsubscribe = book.subscribe((receipt) => {
    if (receipt === null) return start()
    const ids = receipt.filter(({ table }) => table === 'transactions').map(({ id }) => id)
    if (ids.length > 0) void step((db) => withChanges(db, filter, loaded, ids))
  })

  return {
    loadMore() {
      if (loadingMore || !loaded.end) return
      loadingMore = true
      void step(async (db) => {
        const longer = loaded.end ? await withNextPage(db, filter, loaded) : loaded
        loadingMore = false
        return longer
      })
    },
    stop() {
      stopped = true
      unsubscribe()
    },
  }
}
