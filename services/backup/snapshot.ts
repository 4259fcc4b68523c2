import sumBy from 'lodash/sumBy'

import { MAX_BACKUP_BYTES } from '@/constants/limits'
import { planPieces, selectPiece } from '@/db/backup/backupText'
import type { Book } from '@/db/engine/book'
import type { ExportFile, WriteExportFile } from '@/device/types'
import type { Language } from '@/domain/choices'
import { dayAt, type Moment } from '@/domain/days'
import { progressCounter, type OnProgress } from '@/services/backup/progress'

/** A backup in the export cache, which protects nothing until it has left the app. */
export interface Snapshot {
  file: ExportFile
  takenAt: Moment
  changeCount: number
  /** A restore would refuse it. */
  tooLarge: boolean
}

export interface Snapshotting {
  now: Date
  language: Language
  /** A daily backup's running number. */
  number?: number
  onProgress?: OnProgress
}

/** A record was saved while its backup was being written. */
export class BookChangedError extends Error {}

/** Writes the book as it is at one moment. Each piece is a read of its own, so screens can have their turn between. */
export async function writeSnapshot(
  read: Book['read'],
  writeFile: WriteExportFile,
  { now, language, number, onProgress }: Snapshotting,
): Promise<Snapshot> {
  const takenAt = now.toISOString()
  const [{ changeCount }, pieces] = await read((db) =>
    Promise.all([db.preferences(), planPieces(db, { exportedAt: takenAt, language })]),
  )
  const count = progressCounter(sumBy(pieces, 'rows'), onProgress)
  const name = `khet-bahi-backup-${dayAt(now)}${number ? `-no-${number}` : ''}.json`
  let size = 0
  const file = await writeFile(name, 'application/json', async (append) => {
    for (const piece of pieces) {
      const { text, bytes } = await read(async (db) => {
        if ((await db.preferences()).changeCount !== changeCount) throw new BookChangedError()
        return selectPiece(db, piece)
      })
      append(text)
      size += bytes
      count(piece.rows)
    }
  })
  return { file, takenAt, changeCount, tooLarge: size > MAX_BACKUP_BYTES }
}
