import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { logError } from '@/device/errors/errorLog'
import { saveToFolder, shareFile } from '@/device/files/exportFiles'
import type { ExportFile } from '@/device/types'
import { throttleProgress } from '@/hooks/throttleProgress'
import { useAction, type Done } from '@/hooks/useAction'
import { useTranslate } from '@/hooks/useLanguage'
import type { Book } from '@/services/book'
import { deliverFile, type Delivery } from '@/services/deliverFile'
import { showToast } from '@/store/toasts'

interface FileMaker {
  /** Writes the file, with progress from 0 to 1. It gives null when it has told the farmer why there is none. */
  make: (book: Book, onProgress: (done: number) => void) => Promise<ExportFile | null>
  /** What the farmer is told when `make` rejects. */
  failure: string
  shareLabel: string
}

export interface FileActions {
  /** From 0 to 1 while the file is being made, else null. */
  progress: number | null
  share: () => void
  save: () => void
  /** Makes the file and hands it to `outlet`, whose rejection shows `failure`. */
  sendTo: (outlet: (file: ExportFile) => Promise<Delivery | void>, failure: string) => void
}

export function toastFileFailure(text: string, error?: unknown): null {
  if (error) void logError('document', error)
  showToast({ text, bad: true })
  return null
}

/** The ways in which a file goes out. One runs at a time, and only a checked save is announced. */
export function useFileActions({ make, failure, shareLabel }: FileMaker): FileActions {
  const t = useTranslate()
  const navigation = useNavigation()
  const run = useAction()
  const [progress, setProgress] = useState<number | null>(null)

  /** Null after a failure, and when the farmer has left, so that no sheet opens over another screen. */
  async function prepare(book: Book): Promise<ExportFile | null> {
    const showProgress = throttleProgress(setProgress)
    function onProgress(done: number): void {
      // The file is read in one job of the book's queue, which the next screen would have to wait for.
      if (!navigation.isFocused()) throw new Error('The farmer has left')
      showProgress(done)
    }
    try {
      onProgress(0)
      const file = await make(book, onProgress)
      return navigation.isFocused() ? file : null
    } catch (error) {
      return navigation.isFocused() ? toastFileFailure(failure, error) : null
    } finally {
      setProgress(null)
    }
  }

  const sendTo: FileActions['sendTo'] = (outlet, outletFailure) =>
    void run<Done>(async (book) => {
      const file = await prepare(book)
      const delivery = file && (await outlet(file).catch((error) => toastFileFailure(outletFailure, error)))
      return delivery === 'saved' ? { message: t('common.savedToFiles') } : null
    })

  return {
    progress,
    sendTo,
    share: () =>
      sendTo((file) => deliverFile({ shareFile, saveToFolder }, file, shareLabel), t('documents.saveFailed')),
    save: () => sendTo(saveToFolder, t('documents.saveFailed')),
  }
}
