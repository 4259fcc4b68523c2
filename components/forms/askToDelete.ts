import { confirmDelete } from '@/components/overlays/ask'
import type { Book, Receipt } from '@/services/book'
import { deleteUnused, isNamed, type Nameable } from '@/services/deleteUnused'

interface Deletion {
  table: Nameable
  id: string
  title: string
  message?: string
}

/** Asks, then deletes a farm, crop or animal. One that is in use is refused before anything is asked. */
export async function askToDelete(book: Book, deletion: Deletion): Promise<Receipt | 'inUse' | null> {
  const { table, id, title, message } = deletion
  if (await book.read((db) => isNamed(db, table, id))) return 'inUse'
  if (!(await confirmDelete(title, message))) return null
  return (await deleteUnused(book, table, id)) ?? 'inUse'
}
