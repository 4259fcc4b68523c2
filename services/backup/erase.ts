import { emptyDatabase, removeTraces } from '@/db/backup/erase'
import type { Book } from '@/db/engine/book'
import type { ClearExportFiles } from '@/device/types'
import { tidyUp } from '@/services/tidyUp'

/**
 * Rejects, with nothing deleted, if the records cannot be deleted. The PIN stops applying in their transaction,
 * and whatever else fails or is cut off here is finished at the next launch.
 */
export async function eraseEverything(
  book: Book,
  { removePin, clearExportFiles }: { removePin: () => Promise<void>; clearExportFiles: ClearExportFiles },
): Promise<void> {
  await book.rewriteAll(emptyDatabase)
  await tidyUp([book.rewriteAll(removeTraces), removePin(), clearExportFiles()])
}
