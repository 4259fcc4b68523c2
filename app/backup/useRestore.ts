import { useRef, useState } from 'react'

import { confirm } from '@/components/overlays/ask'
import { logError } from '@/device/errors/errorLog'
import { pickFile } from '@/device/files/pickFile'
import { successFeedback } from '@/device/haptics'
import type { Backup, BackupReading } from '@/domain/backup/checkRecords'
import { contentsOf, type Contents } from '@/domain/backup/contents'
import type { BackupFault } from '@/domain/backup/faults'
import type { RestoreSource, SafetyCopy } from '@/domain/backup/safetyCopies'
import { cleanName } from '@/domain/names'
import { throttleProgress } from '@/hooks/throttleProgress'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { momentLabel } from '@/i18n/backupLabels'
import type { Translate } from '@/i18n/translator'
import { checkBackupFile, checkSafetyCopy } from '@/services/backup/check'
import type { OnProgress } from '@/services/backup/progress'
import { readReplaced, restoreBackup, type Replaced } from '@/services/backup/restore'
import { forgetReplacedBook } from '@/store/bookReplaced'

export interface Preview {
  backup: Backup
  /** Null for a safety copy. */
  fileName: string | null
  contents: Contents
  replaced: Replaced | null
}

type RestoreStep =
  | { at: 'start' }
  | { at: 'checking' | 'restoring'; done: number }
  | { at: 'refused'; fault: BackupFault }
  | { at: 'preview'; preview: Preview; failed?: boolean }

export interface Restore {
  isFromFile: boolean
  step: RestoreStep
  /** Has a file chosen, or takes the safety copy, and checks it. Resolves to the backup if it can be restored. */
  check: () => Promise<Backup | null>
  confirm: () => Promise<void>
  cancel: () => void
}

function confirmDropping(t: Translate, { takenAt, behind }: SafetyCopy): Promise<boolean> {
  return confirm({
    title: t('backup.drop.title'),
    message: t(behind ? 'backup.drop.changes' : 'backup.drop.drafts', { date: momentLabel(t, takenAt) }),
    label: t('backup.drop.agree'),
    danger: true,
  })
}

/** The way from a file, or from a safety copy, to replaced records. */
export function useRestore(from: RestoreSource, onRestored: () => void): Restore {
  const t = useTranslate()
  const book = useBook()
  const [step, setStep] = useState<RestoreStep>(from === 'file' ? { at: 'start' } : { at: 'checking', done: 0 })
  const restoring = useRef(false)

  const showProgress = (at: 'checking' | 'restoring'): OnProgress => throttleProgress((done) => setStep({ at, done }))

  async function read(): Promise<{ reading: BackupReading; fileName: string | null } | null> {
    const onProgress = showProgress('checking')
    if (from !== 'file') return { reading: await checkSafetyCopy(book, from, onProgress), fileName: null }
    const file = await pickFile()
    if (!file) return null
    onProgress(0)
    return { reading: await checkBackupFile(file, onProgress).finally(file.discard), fileName: cleanName(file.name) }
  }

  async function check(): Promise<Backup | null> {
    try {
      const found = await read()
      if (!found) return null
      const { reading, fileName } = found
      if (reading.ok) {
        const { backup } = reading
        const replaced = await book.read(readReplaced)
        setStep({ at: 'preview', preview: { backup, fileName, contents: contentsOf(backup.tables), replaced } })
        return backup
      }
      setStep({ at: 'refused', fault: reading.fault })
    } catch (error) {
      void logError('restore', error)
      setStep({ at: 'refused', fault: { cause: 'unreadable' } })
    }
    return null
  }

  /** Resolves to false if the farmer would rather keep the safety copy that the restore drops. */
  async function restore(preview: Preview, mayDrop?: number): Promise<boolean> {
    const onProgress = showProgress('restoring')
    onProgress(0)
    const outcome = await restoreBackup(book, preview.backup, { now: new Date(), from, mayDrop, onProgress })
    if (outcome.restored) return true
    setStep({ at: 'preview', preview })
    return (await confirmDropping(t, outcome.wouldDrop)) && restore(preview, outcome.wouldDrop.number)
  }

  async function confirmRestore(): Promise<void> {
    if (step.at !== 'preview' || restoring.current) return
    const { preview } = step
    restoring.current = true
    try {
      if (!(await restore(preview))) return
      successFeedback()
      setStep({ at: 'start' })
      forgetReplacedBook()
      onRestored()
    } catch (error) {
      void logError('restore', error)
      setStep({ at: 'preview', preview, failed: true })
    } finally {
      restoring.current = false
    }
  }

  return { isFromFile: from === 'file', step, check, confirm: confirmRestore, cancel: () => setStep({ at: 'start' }) }
}
