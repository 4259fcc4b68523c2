import { MAX_BACKUP_BYTES } from '@/constants/limits'
import { selectCopiedPiece, selectPieceNumbers } from '@/db/backup/safetyCopies'
import type { Book } from '@/db/engine/book'
import type { PickedFile } from '@/device/types'
import type { BackupReading } from '@/domain/backup/checkRecords'
import type { BackupFault } from '@/domain/backup/faults'
import { createBackupReader } from '@/domain/backup/readBackup'
import { progressCounter, type OnProgress } from '@/services/backup/progress'

const PIECE_BYTES = 256 * 1024

class NotTextError extends Error {}

const refused = (fault: BackupFault): BackupReading => ({ ok: false, fault })

/** `nextPiece` gives null after the last. Reading stops at the first fault. */
async function checkPieces(nextPiece: () => Promise<string | null>): Promise<BackupReading> {
  const reader = createBackupReader()
  for (let text; (text = await nextPiece()) !== null;) {
    const fault = reader.add(text)
    if (fault) return refused(fault)
  }
  return reader.end()
}

/** Judges a file by its content alone. One that is too large is refused unread. Rejects if the phone cannot read it. */
export async function checkBackupFile(
  file: Pick<PickedFile, 'size' | 'readBytes'>,
  onProgress?: OnProgress,
): Promise<BackupReading> {
  if (file.size > MAX_BACKUP_BYTES) return refused({ cause: 'tooLarge' })
  const decoder = new TextDecoder('utf-8', { fatal: true })
  const count = progressCounter(file.size, onProgress)
  let offset = 0

  async function nextPiece(): Promise<string | null> {
    if (offset >= file.size) return null
    const bytes = await file.readBytes(offset, PIECE_BYTES)
    if (bytes.length === 0) throw new Error('The file is shorter than its size')
    offset += bytes.length
    count(bytes.length)
    try {
      return decoder.decode(bytes, { stream: offset < file.size })
    } catch {
      throw new NotTextError()
    }
  }

  return checkPieces(nextPiece).catch((error: unknown) => {
    if (error instanceof NotTextError) return refused({ cause: 'notText' })
    throw error
  })
}

export async function checkSafetyCopy(book: Book, copy: number, onProgress?: OnProgress): Promise<BackupReading> {
  const pieces = await book.read((db) => selectPieceNumbers(db, copy))
  const count = progressCounter(pieces.length, onProgress)
  return checkPieces(async () => {
    const piece = pieces.shift()
    if (piece === undefined) return null
    count(1)
    return book.read((db) => selectCopiedPiece(db, piece))
  })
}
