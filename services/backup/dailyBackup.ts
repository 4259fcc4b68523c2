import type { Book } from '@/db/engine/book'
import { prefer } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import type { DiscardExportFile, KeptFolders, WriteExportFile } from '@/device/types'
import { fileToRemove, isSameSeries, newSeries, withCheckedFile, type DailySeries } from '@/domain/backup/dailyBackup'
import { dayAt, type Day } from '@/domain/days'
import { BookChangedError, writeSnapshot, type Snapshot, type Snapshotting } from '@/services/backup/snapshot'

interface DailyTools {
  folders: KeptFolders
  writeFile: WriteExportFile
  discardFile: DiscardExportFile
}

export type DailyProblem = 'lostFolder' | 'tooLarge' | 'failed'

export interface DailyStatus {
  /** Null while the daily backup is off. */
  folder: string | null
  lastDay: Day | null
  /** There are records, and the farmer has not answered the offer yet. */
  isOffered: boolean
}

export async function readDailyStatus(db: Reader): Promise<DailyStatus> {
  const { dailySeries: series, dailyDeclined, changeCount } = await db.preferences()
  return {
    folder: series?.folder ?? null,
    lastDay: series?.files.at(-1)?.day ?? null,
    isOffered: !series && !dailyDeclined && changeCount > 0,
  }
}

export const readChangeCount = async (db: Reader): Promise<number> => (await db.preferences()).changeCount

/** Choosing the same folder again, as after its permission was lost, carries on with its files. */
export function keepDailyBackupsIn(folder: string): Plan {
  return async (db) => {
    const { dailySeries: old, changeCount } = await db.preferences()
    const dailySeries = old?.folder === folder ? { ...old, heldCount: null } : newSeries(folder, changeCount, old)
    return [prefer({ dailySeries })]
  }
}

/** The files that were written stay. */
export const declineDailyBackup = (): Plan => [prefer({ dailySeries: null, dailyDeclined: true })]

/** Notes a step of the series, unless the book was replaced or erased, or another folder chosen, since it was read. */
async function note(book: Book, series: DailySeries): Promise<void> {
  await book.commit(async (db) => {
    const { dailySeries: current } = await db.preferences()
    if (!current || !isSameSeries(current, series)) throw new BookChangedError()
    return [prefer({ dailySeries: series })]
  })
}

/** Each step is noted before the next, so a kill at any point leaves every checked file as it was. */
async function addToSeries(book: Book, folders: KeptFolders, series: DailySeries, snapshot: Snapshot): Promise<void> {
  // The file that an earlier try began may be whole, so it stays until another is ready to take its place.
  if (series.unfinished) folders.remove({ address: series.unfinished })
  const address = folders.create(series.folder, snapshot.file)
  try {
    await note(book, { ...series, unfinished: address })
  } catch (error) {
    folders.remove({ address })
    throw error
  }
  const size = await folders.fill(address, snapshot.file)
  const day = dayAt(new Date(snapshot.takenAt))
  await note(book, withCheckedFile(series, { address, size, day }, snapshot.changeCount))
  const old = fileToRemove(series, day)
  if (old) folders.remove(old)
}

/**
 * Writes a backup to the farmer's folder if the book has changed since the last one, or that one is gone.
 * 'interrupted' means that the book changed meanwhile, and that it should be tried again.
 */
export async function writeDailyBackup(
  book: Book,
  { folders, writeFile, discardFile }: DailyTools,
  options: Pick<Snapshotting, 'now' | 'language'>,
): Promise<DailyProblem | 'interrupted' | 'done'> {
  const { dailySeries: series, changeCount } = await book.read((db) => db.preferences())
  if (!series) return 'done'
  if (!folders.exists(series.folder)) return 'lostFolder'
  const newest = series.files.at(-1)
  if (series.heldCount === changeCount && newest && folders.hasFile(newest.address)) return 'done'

  let snapshot: Snapshot | undefined
  try {
    snapshot = await writeSnapshot(book.read, writeFile, { ...options, number: series.lastNumber + 1 })
    // Such a file must not push out those that can still be restored.
    if (snapshot.tooLarge) return 'tooLarge'
    await addToSeries(book, folders, series, snapshot)
    return 'done'
  } catch (error) {
    if (error instanceof BookChangedError) return 'interrupted'
    throw error
  } finally {
    if (snapshot) discardFile(snapshot.file)
  }
}
