import type { Day } from '@/domain/days'

/** A daily backup that was written and read back. */
interface DailyFile {
  address: string
  /** With the address, this tells the app's own file from one that has taken its place. */
  size: number
  day: Day
}

/** The daily backups of one book in one folder. Only the files listed here are ever removed. */
export interface DailySeries {
  folder: string
  /** The book's `changeCount` when the series began. With the folder, it tells one series from the next. */
  since: number
  /** The running number of the newest file. */
  lastNumber: number
  /** In the order of their numbers. */
  files: readonly DailyFile[]
  /** The address of a file that was begun and never checked. */
  unfinished: string | null
  /** The `changeCount` that the newest file holds. */
  heldCount: number | null
}

const KEPT_FILES = 14

/** For a new folder or a replaced book. The earlier files are forgotten, and so stay for good. */
export function newSeries(folder: string, changeCount: number, earlier: DailySeries | null): DailySeries {
  const lastNumber = earlier?.lastNumber ?? 0
  return { folder, since: changeCount, lastNumber, files: [], unfinished: null, heldCount: null }
}

export const isSameSeries = (a: DailySeries, b: DailySeries): boolean => a.folder === b.folder && a.since === b.since

/** A new file takes the place of the one before it if that is of the same day, so fourteen files are fourteen days. */
export function fileToRemove({ files }: DailySeries, day: Day): DailyFile | undefined {
  if (files.at(-1)?.day === day) return files.at(-1)
  return files.length >= KEPT_FILES ? files[0] : undefined
}

export function withCheckedFile(series: DailySeries, file: DailyFile, heldCount: number): DailySeries {
  const removed = fileToRemove(series, file.day)
  const files = [...series.files.filter((kept) => kept !== removed), file]
  return { ...series, files, heldCount, lastNumber: series.lastNumber + 1, unfinished: null }
}
