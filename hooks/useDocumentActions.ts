import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { logError } from '@/device/errorLog'
import { saveToFolder, shareFile } from '@/device/exportFiles'
import { makePdf, printDocument, REPEATS_TABLE_HEADERS } from '@/device/pdf'
import { shareText } from '@/device/shareText'
import type { ExportFile } from '@/device/types'
import { useAction, type Done } from '@/hooks/useAction'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import type { Book, Reader } from '@/services/book'
import { deliverFile, type Delivery } from '@/services/deliverFile'
import type { WriteDocument } from '@/services/reports/documents'
import { showToast } from '@/store/toasts'
import { currentDay } from '@/store/today'

interface DocumentActions {
  /** From 0 to 1 while a document is being made, else null. */
  progress: number | null
  share: () => void
  save: () => void
  print: () => void
  sendMessage: (read: (db: Reader) => Promise<string>) => void
}

type Failure = 'tooLong' | 'makeFailed' | 'saveFailed' | 'printFailed' | 'messageFailed'

// The rest of the bar is the phone laying out the pages, which tells nothing until it is done.
const WRITING_SHARE = 0.7

/** The ways in which a document goes out. One runs at a time, and only a checked save is announced. */
export function useDocumentActions(write: WriteDocument): DocumentActions {
  const t = useTranslate()
  const language = useLanguage()
  const navigation = useNavigation()
  const run = useAction()
  const [progress, setProgress] = useState<number | null>(null)

  function fail(failure: Failure, error?: unknown): null {
    if (error) void logError('document', error)
    showToast({ text: t(`documents.${failure}`), bad: true })
    return null
  }

  /** Null after a failure, and when the farmer has left, so that no sheet opens over another screen. */
  async function prepare(book: Book): Promise<ExportFile | null> {
    const onProgress = (done: number): void => setProgress(done * WRITING_SHARE)
    const job = { language, today: currentDay(), repeatsHeaders: REPEATS_TABLE_HEADERS, onProgress }
    try {
      onProgress(0)
      const paper = await book.read((db) => write(db, job))
      if (paper === 'tooLong') return fail(paper)
      const file = await makePdf(paper.html, paper.fileName)
      return navigation.isFocused() ? file : null
    } catch (error) {
      return fail('makeFailed', error)
    } finally {
      setProgress(null)
    }
  }

  function sendPdf(send: (file: ExportFile) => Promise<Delivery>): void {
    void run<Done>(async (book) => {
      const file = await prepare(book)
      const delivery = file && (await send(file).catch((error) => fail('saveFailed', error)))
      return delivery === 'saved' ? { message: t('common.savedToFiles') } : null
    })
  }

  return {
    progress,
    share: () => sendPdf((file) => deliverFile({ shareFile, saveToFolder }, file, t('documents.sharePdf'))),
    save: () => sendPdf(saveToFolder),
    print: () =>
      void run(async (book) => {
        const file = await prepare(book)
        if (file) await printDocument(file).catch((error) => fail('printFailed', error))
        return null
      }),
    sendMessage: (read) =>
      void run<Done>(async (book) => {
        const outcome = await book
          .read(read)
          .then(shareText)
          .catch((error) => fail('messageFailed', error))
        return outcome === 'copied' ? { message: t('documents.copied') } : null
      }),
  }
}
