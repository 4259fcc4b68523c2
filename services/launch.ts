import { removeTraces } from '@/db/backup/erase'
import type { Book } from '@/db/engine/book'
import type { ClearExportFiles } from '@/device/types'
import { tidyUp } from '@/services/tidyUp'

/** Clears what the last run left behind. It queues behind the first screen's queries, and never rejects. */
export async function tidyAfterLaunch(book: Book, clearExportFiles: ClearExportFiles): Promise<void> {
  const preferences = await book.read((db) => db.preferences()).catch(() => null)
  // The first screen paints first. Waiting longer could take a file that is being shared or restored.
  await new Promise((resolve) => setTimeout(resolve))
  await tidyUp([clearExportFiles(), ...(preferences?.tracesLeft ? [book.rewriteAll(removeTraces)] : [])])
}
