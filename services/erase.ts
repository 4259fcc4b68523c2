import type { Book } from '@/db/book'
import { emptyDatabase, removeTraces } from '@/db/erase'
import type { ClearExportFiles } from '@/device/types'

/**
 * Rejects, with nothing deleted, if the records cannot be deleted. The PIN stops applying in their transaction,
 * and whatever else fails or is cut off here is finished at the next launch.
 */
export async function eraseEverything(
  book: Book,
  { removePin, clearExportFiles }: { removePin: () => Promise<void>; clearExportFiles: ClearExportFiles },
): Promise<void> {
  await book.overhaul(emptyDatabase)
  await Promise.allSettled([book.overhaul(removeTraces), removePin(), clearExportFiles()])
}

/** Clears what the last run left behind. It queues behind the first screen's queries, and never rejects. */
export async function tidyAfterLaunch(book: Book, clearExportFiles: ClearExportFiles): Promise<void> {
  const preferences = await book.read((db) => db.preferences(), 'tidy').catch(() => null)
  // The first screen paints first. Waiting longer could take a file that is being shared or restored.
  await new Promise((resolve) => setTimeout(resolve))
  await Promise.allSettled([clearExportFiles(), preferences?.tracesLeft && book.overhaul(removeTraces)])
}
