import { confirmDelete } from '@/components/overlays/ask'
import type { Book, Plan } from '@/services/book'
import { deleteUnused, isInUse, type Deletable } from '@/services/deleteUnused'

interface Deletion {
  table: Deletable
  id: string
  title: string
  message?: string
}

/** Gives the plan that deletes a farm, crop, animal or party, once the farmer agrees. One in use is not asked about. */
export async function askToDelete(book: Book, { table, id, title, message }: Deletion): Promise<Plan | 'inUse' | null> {
  if (await book.read((db) => isInUse(db, table, id))) return 'inUse'
  return (await confirmDelete(title, message)) ? deleteUnused(table, id) : null
}
