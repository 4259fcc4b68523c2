import { useRef, useState } from 'react'

import { throttleProgress } from '@/app/backup/throttleProgress'
import { successFeedback } from '@/device/haptics'
import { pickFile } from '@/device/pickFile'
import { contentsOf, type Contents } from '@/domain/backup/contents'
import type { Backup, BackupFault, BackupReading } from '@/domain/backup/readBackup'
import { useBook } from '@/hooks/useBook'
import {
  checkBackupFile,
  checkSafetyCopy,
  readReplaced,
  restoreBackup,
  type Replaced,
  type RestoreSource,
} from '@/services/backup/restore'
import { forgetReplacedBook } from '@/store/bookReplaced'

export interface Preview {
  backup: Backup
  contents: Contents
  replaced: Replaced
}

type RestoreStep =
  | { at: 'start' | 'checking' }
  | { at: 'refused'; fault: BackupFault }
  | { at: 'preview'; preview: Preview; failed?: boolean }
  | { at: 'restoring'; done: number }

export interface Restore {
  from: RestoreSource
  step: RestoreStep
  /** Has a file chosen, or takes the safety copy, and checks it. Resolves to the backup if it can be restored. */
  check: () => Promise<Backup | null>
  confirm: () => Promise<void>
  cancel: () => void
}

/** The way from a file, or from the safety copy, to replaced records. */
export function useRestore(from: RestoreSource, onRestored: () => void): Restore {
  const book = useBook()
  const [step, setStep] = useState<RestoreStep>({ at: from === 'file' ? 'start' : 'checking' })
  const restoring = useRef(false)

  async function read(): Promise<BackupReading | null> {
    if (from === 'safetyCopy') return checkSafetyCopy(book)
    const file = await pickFile()
    if (!file) return null
    setStep({ at: 'checking' })
    return checkBackupFile(file).finally(file.discard)
  }

  async function check(): Promise<Backup | null> {
    try {
      const reading = await read()
      if (reading?.ok) {
        const { backup } = reading
        const replaced = await book.read((db) => readReplaced(db, from))
        setStep({ at: 'preview', preview: { backup, contents: contentsOf(backup.tables), replaced } })
        return backup
      }
      if (reading) setStep({ at: 'refused', fault: reading.fault })
    } catch {
      setStep({ at: 'refused', fault: { cause: 'unreadable' } })
    }
    return null
  }

  async function confirm(): Promise<void> {
    if (step.at !== 'preview' || restoring.current) return
    const { preview } = step
    const onProgress = throttleProgress((done) => setStep({ at: 'restoring', done }))
    restoring.current = true
    onProgress(0)
    try {
      await restoreBackup(book, preview.backup, { now: new Date(), from, onProgress })
      successFeedback()
      setStep({ at: 'start' })
      forgetReplacedBook()
      onRestored()
    } catch {
      setStep({ at: 'preview', preview, failed: true })
    } finally {
      restoring.current = false
    }
  }

  return { from, step, check, confirm, cancel: () => setStep({ at: 'start' }) }
}
