import { createRecordChecker, type BackupReader, type BackupReading } from '@/domain/backup/checkRecords'
import type { BackupFault } from '@/domain/backup/faults'
import { createVersionFinder } from '@/domain/backup/findVersion'
import { BACKUP_VERSION } from '@/domain/backup/upgrade'

/** Checks every value and reference of a backup's text. Nothing is taken from a file with any fault. */
export function createBackupReader(): BackupReader {
  const finder = createVersionFinder()
  // No row can be judged before the version is known, which in the app's own files is at once.
  const waiting: string[] = []
  let checker: BackupReader | undefined
  let firstCharacter = ''

  function add(text: string): BackupFault | null {
    if (checker) return checker.add(text)
    firstCharacter ||= text.trimStart().charAt(0)
    waiting.push(text)
    const version = finder.add(text)
    if (version === null) return null
    if (version > BACKUP_VERSION) return { cause: 'newer' }
    checker = createRecordChecker(version)
    for (let piece; (piece = waiting.shift()) !== undefined;) {
      const fault = checker.add(piece)
      if (fault) return fault
    }
    return null
  }

  function end(): BackupReading {
    if (checker) return checker.end()
    finder.end()
    return { ok: false, fault: { cause: 'notOurs' } }
  }

  function syntaxFault(error: unknown): BackupFault {
    if (!(error instanceof SyntaxError)) throw error
    return { cause: firstCharacter === '' ? 'empty' : firstCharacter === '{' ? 'cutShort' : 'notOurs' }
  }

  return {
    add(text) {
      try {
        return add(text)
      } catch (error) {
        return syntaxFault(error)
      }
    },
    end() {
      try {
        return end()
      } catch (error) {
        return { ok: false, fault: syntaxFault(error) }
      }
    },
  }
}

/** For a text that is at hand whole. */
export function readBackup(text: string): BackupReading {
  const reader = createBackupReader()
  const fault = reader.add(text)
  return fault ? { ok: false, fault } : reader.end()
}
